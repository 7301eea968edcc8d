import type { ListingSummary } from '../listings/types';
import { brandKey, modelKey } from '../watches/modelKey';
import type { Catalogue } from './catalogue';
import { listingsByName } from './lookups';

/** Newest first. It stands apart from the other lookups because it loads the list of makers. */
export const listingsByModelKey = (catalogue: Catalogue, key: string): ListingSummary[] =>
  listingsByName(
    catalogue,
    ({ brand, model }) => key.startsWith(brandKey(brand)) && modelKey(brand, model) === key,
  );
