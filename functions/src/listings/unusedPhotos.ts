import pMap from 'p-map';
import type { ServerMediaStore } from '@/domain/media/MediaStore';
import { getUserDirectory } from '@/domain/media/paths';
import { after, DAY } from '@/domain/time/durations';
import type { Job } from '../core/area';
import { paginateQuery } from '../core/documents';
import type { Server } from '../core/server';
import { locatePhoto } from '../photos/photoFiles';
import { getListingsCollection, getReviewsGroup } from './collections';

/** Drafts exist only on devices, so a recent upload can be in use without any listing. */
const DRAFT_GRACE_PERIOD_MS = 30 * DAY;
const USERS_DIRECTORY = 'users/';
const SELLER_CONCURRENCY = 10;

const isPastGracePeriod = (server: Server, { storedAt }: { storedAt: Date }) =>
  after(storedAt, DRAFT_GRACE_PERIOD_MS) < server.now();

/** Returns the paths of the photos at `photoUrls` and of their thumbnails. */
function getFilePaths(media: ServerMediaStore, sellerId: string, photoUrls: string[]): Set<string> {
  const locations = photoUrls.flatMap((url) => locatePhoto(media, sellerId, url) ?? []);
  return new Set(locations.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]));
}

async function readUsedPhotoUrls({ db }: Server, sellerId: string): Promise<string[]> {
  const photoUrls: string[] = [];
  // Approval copies URLs from the review to the listing, so this order cannot miss one.
  for await (const reviews of paginateQuery(
    getReviewsGroup(db).where('sellerId', '==', sellerId),
  )) {
    photoUrls.push(...reviews.flatMap((review) => review.content.photoUrls));
  }
  for await (const listings of paginateQuery(
    getListingsCollection(db).where('sellerId', '==', sellerId),
  )) {
    photoUrls.push(...listings.flatMap((listing) => listing.photoUrls));
  }
  return photoUrls;
}

/**
 * Deletes the files of `sellerId` that no listing or revision references. The grace period does not
 * apply to `releasedUrls`.
 */
export async function deleteUnusedSellerPhotos(
  server: Server,
  sellerId: string,
  releasedUrls: string[] = [],
): Promise<void> {
  const { media } = server;
  if (!media) return;
  const releasedPaths = getFilePaths(media, sellerId, releasedUrls);
  const usedPaths = getFilePaths(media, sellerId, await readUsedPhotoUrls(server, sellerId));
  for (const file of await media.list(getUserDirectory(sellerId))) {
    if (usedPaths.has(file.path)) continue;
    if (releasedPaths.has(file.path) || isPastGracePeriod(server, file))
      await media.remove(file.path);
  }
}

export const deleteUnusedPhotos: Job = {
  schedule: 'every sunday 03:30',
  async run(server) {
    const files = (await server.media?.list(USERS_DIRECTORY)) ?? [];
    const sellerIds = files
      .filter((file) => isPastGracePeriod(server, file))
      .flatMap(({ path }) => path.split('/')[1] ?? []);
    await pMap(new Set(sellerIds), (sellerId) => deleteUnusedSellerPhotos(server, sellerId), {
      concurrency: SELLER_CONCURRENCY,
      stopOnError: false,
    });
  },
};
