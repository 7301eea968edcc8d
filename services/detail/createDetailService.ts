import type { Listing } from '@/domain/listings/types';
import { isDocumentId } from '@/domain/storage/ids';
import type { Observer, Unsubscribe } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { watchDocumentIfReadable } from '../firebase/documents';
import { getListingRef } from '../listings/listingDocuments';

export const createDetailService = ({ db }: Backend) => ({
  /** Emits null if the listing is missing or not readable by this user. */
  watchListing(id: string, observer: Observer<Listing | null>): Unsubscribe {
    if (!isDocumentId(id)) {
      observer.next(null);
      return () => undefined;
    }
    return watchDocumentIfReadable(getListingRef(db, id), observer);
  },
});
