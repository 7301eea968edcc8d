import type { Translate } from '@/locales/types';
import { getConversationPath } from '../chat/conversation';
import { isolate, leftToRight } from '../language/bidi';
import { listingTitle } from '../listings/title';
import type { ListingSummary } from '../listings/types';
import { formatPriceChange, formatShekels } from '../money/formatShekels';
import type { SavedSearch } from '../saved/types';
import { toSearchParams } from '../search/criteriaParams';
import type { Alert, AlertContent } from './types';

/** The documents that an alert refers to. Null if not applicable, deleted or unreadable. */
export interface AlertSubjects {
  listing: Pick<ListingSummary, 'brand' | 'model'> | null;
  search: Pick<SavedSearch, 'name' | 'query' | 'filters'> | null;
}

/** The target of an alert that has no subject to open. */
export const ALERTS_PATH = '/alerts';

const ICONS = {
  priceDrop: 'trending-down',
  searchMatches: 'search',
  offer: 'pricetag',
  listingReviewed: 'shield-half',
  listingRemoved: 'remove-circle',
  listingRestored: 'refresh',
  saleReviewed: 'stats-chart',
  reportReviewed: 'flag',
  reportDue: 'time',
  accountRestored: 'person',
} as const satisfies Record<AlertContent['kind'], string>;

/** A newer server can write kinds that this version of the app cannot describe. */
export const isKnownAlert = ({ content }: Alert): boolean => content.kind in ICONS;

/** Returns null unless `content` refers to exactly one listing. */
export function getAlertListingId(content: AlertContent): string | null {
  if ('listingId' in content) return content.listingId;
  const isSingleMatch = content.kind === 'searchMatches' && content.listingIds.length === 1;
  return isSingleMatch ? (content.listingIds[0] ?? null) : null;
}

function buildSearchPath(search: AlertSubjects['search']): string {
  if (!search) return '/saved?tab=searches';
  const pairs = Object.entries(toSearchParams(search, 'newest')).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return `/search?${pairs.join('&')}`;
}

function buildPath(content: AlertContent, { search }: AlertSubjects): string {
  if (content.kind === 'offer') return getConversationPath(content.conversationId);
  const listingId = getAlertListingId(content);
  if (listingId) return `/listing/${listingId}`;
  if (content.kind === 'searchMatches') return buildSearchPath(search);
  if (content.kind === 'reportDue') return '/moderation';
  return content.kind === 'accountRestored' ? '/account' : ALERTS_PATH;
}

function buildText(t: Translate, content: AlertContent, { listing, search }: AlertSubjects) {
  const watch = listing ? isolate(listingTitle(listing)) : t('alerts.unknownWatch');
  const appendReason = (body: string, reason: string | null) =>
    reason ? t('alerts.withReason', { body, reason: isolate(reason) }) : body;

  switch (content.kind) {
    case 'priceDrop': {
      const change = formatPriceChange(content.fromIls, content.toIls);
      return {
        title: t('alerts.priceDrop.title'),
        body: t('alerts.priceDrop.body', { watch, change }),
      };
    }
    case 'searchMatches': {
      const count = content.listingIds.length;
      return {
        title: search
          ? t('alerts.searchMatches.title', { search: isolate(search.name) })
          : t('alerts.searchMatches.titleWithoutName'),
        body: t(`alerts.searchMatches.${count === 1 ? 'single' : 'batch'}`, { watch, count }),
      };
    }
    case 'offer': {
      const amount = leftToRight(formatShekels(content.amountIls));
      return {
        title: t(`alerts.offer.${content.event}`),
        body: t('alerts.offer.body', { watch, amount }),
      };
    }
    case 'listingReviewed':
      return {
        title: t(`alerts.listingReviewed.${content.outcome}.title`),
        body: t(`alerts.listingReviewed.${content.outcome}.body`, { watch }),
      };
    case 'listingRemoved':
      return {
        title: t('alerts.listingRemoved.title'),
        body: appendReason(t('alerts.listingRemoved.body', { watch }), content.reason),
      };
    case 'saleReviewed': {
      const key = `alerts.saleReviewed.${content.outcome}` as const;
      return {
        title: t(`${key}.title`),
        body: appendReason(t(`${key}.body`, { watch }), content.reason),
      };
    }
    case 'reportReviewed':
      return {
        title: t('alerts.reportReviewed.title'),
        body: t(`alerts.reportReviewed.${content.outcome}`),
      };
    case 'listingRestored':
    case 'reportDue':
    case 'accountRestored':
      return {
        title: t(`alerts.${content.kind}.title`),
        body: t(`alerts.${content.kind}.body`, { watch }),
      };
  }
}

/** Builds the title, body, icon and target path that the push and the in-app list share. */
export const describeAlert = (t: Translate, content: AlertContent, subjects: AlertSubjects) => ({
  ...buildText(t, content, subjects),
  icon: ICONS[content.kind],
  path: buildPath(content, subjects),
});

export type AlertDescription = ReturnType<typeof describeAlert>;
