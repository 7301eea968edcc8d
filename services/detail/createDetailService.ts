import { doc } from 'firebase/firestore';
import { hasErrorCode } from '@/domain/errors/AppError';
import type { Listing } from '@/domain/listings/types';
import { isDocumentId } from '@/domain/storage/ids';
import type { Observer, Unsubscribe } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { watchDocument } from '../firebase/documents';

export const createDetailService = ({ db }: Backend) => ({
  /** Emits null if the listing is missing or not readable by this user. */
  watchListing(id: string, observer: Observer<Listing | null>): Unsubscribe {
    if (!isDocumentId(id)) {
      observer.next(null);
      return () => undefined;
    }
    return watchDocument<Listing>(doc(db, 'listings', id), {
      next: observer.next,
      error: (error) =>
        hasErrorCode(error, 'common.errors.forbidden')
          ? observer.next(null)
          : observer.error(error),
    });
  },
});
