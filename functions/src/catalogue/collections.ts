import type { Firestore } from 'firebase-admin/firestore';
import type { CatalogueRow } from '@/domain/catalogue/row';
import { getCollection } from '../core/documents';

export const getCatalogueRowsCollection = (db: Firestore) =>
  getCollection<CatalogueRow>(db, 'catalogueRows');

/** Pointer to the current snapshot. `top` is its gzipped first page. */
interface SnapshotHead {
  snapshotId: string;
  asOf: Date;
  firstPage: Uint8Array;
}

export const getSnapshotHeadRef = (db: Firestore) =>
  getCollection<SnapshotHead>(db, 'catalogueSnapshots').doc('current');

interface SnapshotPart {
  snapshotId: string;
  asOf: Date;
  index: number;
  bytes: Uint8Array;
}

export const getSnapshotPartsCollection = (db: Firestore) =>
  getCollection<SnapshotPart>(db, 'catalogueParts');
