import type { Catalogue } from '../catalogue/catalogue';
import { listingsByModelKey } from '../catalogue/listingsByModelKey';
import { listingsByBrand } from '../catalogue/lookups';
import type { ListingSummary } from '../listings/types';
import { pickWatchAttributes } from '../sales/buildSale';
import type { WatchAttributes } from '../sales/types';
import { modelKey } from '../watches/modelKey';
import { canonicalBrand } from '../watches/names';
import { referenceCode } from './compareReferences';
import type { PublicSale } from './types';

/** An estimator input that also has the fields needed to display it. */
export interface MarketComparable extends WatchAttributes {
  id: string;
  sellerId: string;
  price: number;
  at: Date;
  kind: 'sale' | 'asking';
  isSold: boolean;
}

/** A sale without a final price has the kind `asking`, because its price is an asking price. */
export const convertSaleToComparable = (sale: PublicSale): MarketComparable => ({
  ...pickWatchAttributes(sale),
  id: sale.id,
  sellerId: `#${sale.sellerNumber}`,
  price: sale.priceIls,
  at: sale.soldAt,
  kind: sale.isFinalPrice ? 'sale' : 'asking',
  isSold: true,
});

export const convertListingToComparable = (listing: ListingSummary): MarketComparable => ({
  ...pickWatchAttributes(listing),
  id: listing.id,
  sellerId: listing.sellerId,
  price: listing.priceIls,
  at: listing.createdAt,
  kind: 'asking',
  isSold: false,
});

function findListingsByReference(catalogue: Catalogue, brand: string, reference: string | null) {
  const code = referenceCode(brand, reference ?? '');
  if (!code) return [];
  const listings = listingsByBrand(catalogue, brand);
  // Normalization is slow, so it runs once for each distinct reference.
  const matchingReferences = [...new Set(listings.map((listing) => listing.reference))].filter(
    (candidate) => referenceCode(brand, candidate ?? '') === code,
  );
  return listings.filter((listing) => matchingReferences.includes(listing.reference));
}

/** Returns the active listings that share the model, or the brand and the reference. */
export function findComparableListings(
  catalogue: Catalogue,
  { brand, model, reference }: Pick<WatchAttributes, 'brand' | 'model' | 'reference'>,
): ListingSummary[] {
  const listings = [
    ...listingsByModelKey(catalogue, modelKey(brand, model)),
    ...findListingsByReference(catalogue, canonicalBrand(brand), reference),
  ];
  return [...new Map(listings.map((listing) => [listing.id, listing])).values()];
}
