import type { ListingContent } from '@/domain/listings/types';

export function pickListingContent(listing: ListingContent): ListingContent {
  return {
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
  };
}
