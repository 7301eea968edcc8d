import type { ListingContent } from '../listings/types';
import type { SystemFinding } from './systemReport';

export const TARGET_TYPES = ['listing', 'user'] as const;

export interface ReportTarget {
  type: (typeof TARGET_TYPES)[number];
  id: string;
}

export const REPORT_REASONS = ['fake', 'stolen', 'wrongPrice', 'abuse', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export type ReportOutcome = 'dismissed' | 'actioned';

/** The held content itself is stored in `Evidence.listing`. */
export type HeldRevision = Omit<Extract<SystemFinding, { kind: 'heldRevision' }>, 'content'>;
export type HeldSale = Extract<SystemFinding, { kind: 'heldSale' }>;

export interface EvidenceMessage {
  isFromReporter: boolean;
  text: string;
  /** Null for a text message. */
  offerAmountIls: number | null;
  sentAt: Date;
}

/** Copy of the reported content. The only field of a report that holds names, photos or text. */
export interface Evidence {
  reporterText: string;
  /** Display name of the reported user. Null in a system report. */
  displayName: string | null;
  listing: ListingContent | null;
  messages: EvidenceMessage[];
  finding: HeldRevision | HeldSale | null;
}

/** The fields that assign a report or a log entry to a case. */
export interface CaseFields {
  targetType: ReportTarget['type'];
  targetId: string;
  /** The reported user or the listing's seller. Null for an anonymized sale. */
  targetUserId: string | null;
}

/** `reports/{id}`. Readable only by moderators other than `targetUserId`. */
export interface Report extends CaseFields {
  id: string;
  targetUserId: string;
  /** Null in a system report. */
  reporterId: string | null;
  reason: ReportReason | SystemFinding['kind'];
  status: 'open' | ReportOutcome;
  createdAt: Date;
  dueAt: Date;
  resolvedAt: Date | null;
  /** Null after the retention period. */
  evidence: Evidence | null;
  /** Set from resolution until `evidence` is erased. */
  evidenceExpiresAt: Date | null;
  /** True while the photo URLs in `evidence` still point to the uploader's files. */
  hasUncopiedPhotos: boolean;
  isDueAlertSent: boolean;
}

export const CASE_ACTIONS = [
  'approveRevision',
  'rejectRevision',
  'countSale',
  'voidSale',
  'dismiss',
  'removeListing',
  'suspendUser',
] as const;
export type CaseAction = (typeof CASE_ACTIONS)[number];
export type ReversalAction = 'restoreListing' | 'restoreUser';
export type ModerationAction = CaseAction | ReversalAction;

/** `moderationLog/{id}`. Readable only by moderators. Refers to users by id, never by name. */
export interface LogEntry extends CaseFields {
  id: string;
  moderatorId: string;
  action: ModerationAction;
  reason: string;
  /** Set by `removeListing` and `restoreListing`, since moderators cannot read a removed listing. */
  listingTitle?: string;
  reportIds: string[];
  createdAt: Date;
  reversedAt: Date | null;
  /** False if the target needed no change, for example because it had been deleted. */
  hasChangedTarget: boolean;
  /** True until the alerts and account changes that follow the transaction have completed. */
  hasPendingEffects: boolean;
}
