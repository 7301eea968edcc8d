import { getOfferStatus } from '../offers/expiry';
import type { Conversation } from './types';

export const INBOX_FILTERS = ['all', 'buying', 'selling', 'offers'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

export const parseInboxFilter = (text: string | undefined): InboxFilter =>
  INBOX_FILTERS.find((filter) => filter === text) ?? 'all';

export const hasPendingOffer = ({ latestOffer }: Conversation, now: Date): boolean =>
  latestOffer !== undefined && getOfferStatus(latestOffer, now) === 'pending';
