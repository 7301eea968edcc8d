import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import type { PriceHistoryEntry } from '@/domain/listings/types';
import { INDEX_LIMITS } from '@/domain/pricing/limits';
import type {
  EuroRate,
  IndexEntry,
  IndexModel,
  IndexNames,
  IndexSales,
  PublicSale,
} from '@/domain/pricing/types';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { readDocument, readQuery, watchDocument, watchQuery } from '../firebase/documents';

const MAX_PRICE_HISTORY_COUNT = 20;

export const createPricingService = ({ db }: Backend) => ({
  /** Emits the `count` models with the most sales. */
  watchTopModels: (count: number, observer: Observer<IndexModel[]>) =>
    watchQuery(
      query(collection(db, 'indexModels'), orderBy('salesCount', 'desc'), limit(count)),
      observer,
    ),

  /** `modelKeys` must have 1 to `INDEX_LIMITS.maxSearchResultCount` elements. */
  watchModels: (modelKeys: string[], observer: Observer<IndexModel[]>) =>
    watchQuery(
      query(
        collection(db, 'indexModels'),
        where('modelKey', 'in', modelKeys),
        limit(modelKeys.length),
      ),
      observer,
    ),

  async readModelNames(): Promise<IndexNames['names']> {
    const shards = await readQuery<IndexNames>(collection(db, 'indexNames'));
    return Object.fromEntries(shards.flatMap(({ names }) => Object.entries(names)));
  },

  watchEntries: (modelKey: string, observer: Observer<IndexEntry[]>) =>
    watchQuery(
      query(
        collection(db, 'indexEntries'),
        where('modelKey', '==', modelKey),
        orderBy('month', 'desc'),
        limit(INDEX_LIMITS.chartMonthCount),
      ),
      observer,
    ),

  watchSales: (modelKey: string, { next, error }: Observer<PublicSale[]>) =>
    watchDocument<IndexSales>(doc(db, 'indexSales', modelKey), {
      next: (document) => next(document?.sales ?? []),
      error,
    }),

  /** Returns the latest prices of `listingId`, newest first. */
  readPriceHistory: (listingId: string) =>
    readQuery<PriceHistoryEntry>(
      query(
        collection(db, 'priceHistory'),
        where('listingId', '==', listingId),
        orderBy('changedAt', 'desc'),
        limit(MAX_PRICE_HISTORY_COUNT),
      ),
    ),

  readEuroRate: () => readDocument<EuroRate>(doc(db, 'rates', 'EUR')),
});
