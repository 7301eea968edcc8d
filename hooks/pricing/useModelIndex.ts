import type { IndexEntry, IndexModel, PublicSale } from '@/domain/pricing/types';
import { type Loadable, useSubscription } from '../core/useSubscription';

/** The data is null if `modelKey` has no counted sale. */
export const useIndexModel = (modelKey: string): Loadable<IndexModel | null> =>
  useSubscription(modelKey, ({ pricing }, { next, error }) =>
    pricing.watchModels([modelKey], { next: ([model]) => next(model ?? null), error }),
  );

export const useIndexEntries = (modelKey: string): Loadable<IndexEntry[]> =>
  useSubscription(modelKey, ({ pricing }, observer) => pricing.watchEntries(modelKey, observer));

export const useModelSales = (modelKey: string): Loadable<PublicSale[]> =>
  useSubscription(modelKey, ({ pricing }, observer) => pricing.watchSales(modelKey, observer));
