import type { Transaction } from 'firebase-admin/firestore';
import type { Listing } from '@/domain/listings/types';
import type { SystemFinding } from '@/domain/moderation/systemReport';
import type { Server } from '../core/server';

export function openSystemReport(
  _server: Server,
  _tx: Transaction,
  _listing: Listing,
  _finding: SystemFinding,
): void {}
