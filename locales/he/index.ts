import { account } from './account';
import { alerts } from './alerts';
import { blocks } from './blocks';
import { chat } from './chat';
import { dealer } from './dealer';
import { detail } from './detail';
import { initialMessages } from './initial';
import { listings } from './listings';
import { moderation } from './moderation';
import { offers } from './offers';
import { pricing } from './pricing';
import { privacy } from './privacy';
import { promotion } from './promotion';
import { sales } from './sales';
import { sell } from './sell';
import { sellers } from './sellers';
import { settings } from './settings';
import { sharing } from './sharing';

export const he = {
  ...initialMessages,
  account,
  alerts,
  blocks,
  chat,
  dealer,
  detail,
  listings,
  moderation,
  offers,
  pricing,
  privacy,
  promotion,
  sales,
  sell,
  sellers,
  settings,
  sharing,
};
