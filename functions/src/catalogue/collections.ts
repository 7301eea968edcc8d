import type { Firestore } from 'firebase-admin/firestore';
import type { CatalogueRow } from '@/domain/catalogue/row';
import { collection } from '../core/documents';

export const catalogueRows = (db: Firestore) => collection<CatalogueRow>(db, 'catalogueRows');
