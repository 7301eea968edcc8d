import type { Firestore } from 'firebase-admin/firestore';
import type { LogEntry, Report } from '@/domain/moderation/types';
import { getCollection } from '../core/documents';

export const getReportsCollection = (db: Firestore) => getCollection<Report>(db, 'reports');

export const getModerationLogCollection = (db: Firestore) =>
  getCollection<LogEntry>(db, 'moderationLog');
