import type { Firestore } from 'firebase-admin/firestore';
import type { LogEntry, Report, ReportTarget } from '@/domain/moderation/types';
import { getCollection } from '../core/documents';

export const getReportsCollection = (db: Firestore) => getCollection<Report>(db, 'reports');

export const getModerationLogCollection = (db: Firestore) =>
  getCollection<LogEntry>(db, 'moderationLog');

export const getOpenReportsQuery = (db: Firestore, target: ReportTarget) =>
  getReportsCollection(db)
    .where('targetType', '==', target.type)
    .where('targetId', '==', target.id)
    .where('status', '==', 'open');
