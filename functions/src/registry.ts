import type { CallName } from '@/domain/api/calls';
import { accountArea } from './account';
import { alertsArea } from './alerts';
import { catalogueArea } from './catalogue';
import { chatArea } from './chat';
import { dealerArea } from './dealer';
import { formatArea } from './format';
import { listingsArea } from './listings';
import { moderationArea } from './moderation';
import { offersArea } from './offers';
import { pricingArea } from './pricing';
import { privacyArea } from './privacy';
import { promotionArea } from './promotion';
import { salesArea } from './sales';
import { sharingArea } from './sharing';
import type { Area, Callable, Callers, Job, Page, Trigger } from './core/area';

const areas: Area[] = [
  accountArea,
  alertsArea,
  catalogueArea,
  chatArea,
  dealerArea,
  formatArea,
  listingsArea,
  moderationArea,
  offersArea,
  pricingArea,
  privacyArea,
  promotionArea,
  salesArea,
  sharingArea,
];

const collectFunctions = (kind: keyof Area) =>
  Object.assign({}, ...areas.map((area) => area[kind]));

export const callables: Record<CallName, Callable<CallName, keyof Callers>> = collectFunctions(
  'callables',
);
export const triggers: Record<string, Trigger<unknown, string>> = collectFunctions('triggers');
export const jobs: Record<string, Job> = collectFunctions('jobs');
export const pages: Record<string, Page> = collectFunctions('pages');
