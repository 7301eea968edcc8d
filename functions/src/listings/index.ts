import type { Area } from '../core/area';
import { cleanUpDeletedListing, retryListingCleanups } from './deleteListing';
import { retryListingReviews, reviewListing } from './processReview';
import { runListingCommand } from './runListingCommand';
import { submitListing } from './submitListing';
import { deleteUnusedPhotos } from './unusedPhotos';

export const listingsArea: Area = {
  callables: { submitListing, runListingCommand },
  triggers: { reviewListing, cleanUpDeletedListing },
  jobs: { retryListingReviews, retryListingCleanups, deleteUnusedPhotos },
};
