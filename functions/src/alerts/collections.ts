import type { Firestore } from 'firebase-admin/firestore';
import type { Alert } from '@/domain/alerts/types';
import { getCollection } from '../core/documents';

export const getAlertsCollection = (db: Firestore) => getCollection<Alert>(db, 'alerts');
