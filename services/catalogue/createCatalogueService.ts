import {
  collection,
  type DocumentSnapshot,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  startAfter,
  startAt,
} from 'firebase/firestore';
import type { CatalogueRow } from '@/domain/catalogue/row';
import type { Observer, Unsubscribe } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { toDocument, watchQuery } from '../firebase/documents';

const PAGE_SIZE = 300;

export const createCatalogueService = ({ db }: Backend) => ({
  /**
   * Subscribes to rows changed since `from`, in pages. `hasMore` is true if another page follows.
   */
  watchRows(
    from: Date,
    observer: Observer<{ rows: CatalogueRow[]; hasMore: boolean }>,
  ): Unsubscribe {
    let unsubscribe: Unsubscribe;
    const watchPage = (start: QueryConstraint) => {
      unsubscribe = watchQuery<DocumentSnapshot>(
        query(collection(db, 'catalogueRows'), orderBy('changedAt'), start, limit(PAGE_SIZE)),
        {
          error: observer.error,
          next(docs) {
            const hasMore = docs.length === PAGE_SIZE;
            if (hasMore) {
              unsubscribe();
              watchPage(startAfter(docs.at(-1)));
            }
            observer.next({ rows: docs.map(toDocument<CatalogueRow>), hasMore });
          },
        },
        (snapshot) => snapshot,
      );
    };
    watchPage(startAt(from));
    return () => unsubscribe();
  },
});
