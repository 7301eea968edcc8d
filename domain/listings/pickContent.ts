import type { ListingContent } from './types';

/** Returns only the seller-written fields of `listing`. */
export const pickContent = (listing: ListingContent): ListingContent => ({
  brand: listing.brand,
  model: listing.model,
  reference: listing.reference,
  year: listing.year,
  condition: listing.condition,
  box: listing.box,
  papers: listing.papers,
  priceIls: listing.priceIls,
  city: listing.city,
  description: listing.description,
  photoUrls: listing.photoUrls,
});
