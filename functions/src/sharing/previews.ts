import { isolate } from '@/domain/language/bidi';
import type { Language } from '@/domain/language/languages';
import { listingTitle } from '@/domain/listings/title';
import type { Listing } from '@/domain/listings/types';
import { isPublic } from '@/domain/listings/visibility';
import { cityName } from '@/domain/places/cities';
import { formatListingHeadline, formatPriceOrSold } from '@/domain/sharing/formatListingHeadline';
import { translators } from '@/locales/translators';
import { getUsersCollection } from '../account/collections';
import { readDocument, readDocuments } from '../core/documents';
import type { Server } from '../core/server';
import { getListingsCollection } from '../listings/collections';
import { readListing } from '../listings/readListing';

/** The content of a share page, as unescaped text. */
export interface Preview {
  /** The document title and `og:title`. */
  headline: string;
  title: string;
  description: string;
  price?: string;
  photoUrl?: string;
  /** In-app path, without a leading slash. */
  path: string;
}

const joinFacts = (facts: (string | number | null)[]) => facts.filter(Boolean).join(' · ');

function getCoverUrl({ media }: Server, { photoUrls: [coverUrl] }: Listing) {
  const path = coverUrl && media?.parsePath(coverUrl);
  return path ? media?.getUrl(path) : undefined;
}

/** Resolves to null unless listing `id` is public. */
export async function readListingPreview(
  server: Server,
  id: string,
  language: Language,
): Promise<Preview | null> {
  const listing = await readListing(server.db, id);
  if (!listing || !isPublic(listing)) return null;
  const t = translators[language];
  return {
    headline: formatListingHeadline(listing, t),
    title: listingTitle(listing),
    description: joinFacts([
      t(`common.condition.${listing.condition}`),
      listing.reference && isolate(listing.reference),
      listing.year,
      cityName(listing.city, language),
    ]),
    price: formatPriceOrSold(listing, t),
    photoUrl: getCoverUrl(server, listing),
    path: `listing/${id}`,
  };
}

/** Resolves to null if user `id` is deleted or suspended. */
export async function readSellerPreview(
  server: Server,
  id: string,
  language: Language,
): Promise<Preview | null> {
  const seller = await readDocument(getUsersCollection(server.db).doc(id));
  if (!seller || seller.suspended) return null;
  const [activeListing] = await readDocuments(
    getListingsCollection(server.db)
      .where('sellerId', '==', id)
      .where('status', '==', 'active')
      .where('hidden', '==', false)
      .limit(1),
  );
  const t = translators[language];
  return {
    headline: t('sharing.sellerHeadline', { name: seller.displayName }),
    title: seller.displayName,
    description: joinFacts([
      t('sharing.page.sellerDescription'),
      seller.city && cityName(seller.city, language),
    ]),
    photoUrl: activeListing && getCoverUrl(server, activeListing),
    path: `seller/${id}`,
  };
}

export function buildUnavailablePreview(language: Language): Preview {
  const t = translators[language];
  const title = t('common.gone');
  return { headline: title, title, description: t('sharing.page.unavailableBody'), path: '' };
}
