export type OfferEvent = 'made' | 'countered' | 'accepted' | 'declined' | 'cancelled';

/** Alerts hold ids and never user names, so account deletion does not have to rewrite them. */
export type AlertContent =
  | { kind: 'priceDrop'; listingId: string; fromIls: number; toIls: number }
  | { kind: 'searchMatches'; savedSearchId: string; listingIds: string[] }
  | {
      kind: 'offer';
      event: OfferEvent;
      conversationId: string;
      listingId: string;
      amountIls: number;
    }
  | { kind: 'listingReviewed'; listingId: string; outcome: 'approved' | 'rejected' | 'held' }
  | { kind: 'listingRemoved'; listingId: string; reason: string }
  | { kind: 'listingRestored'; listingId: string }
  | {
      kind: 'saleReviewed';
      listingId: string;
      outcome: 'held' | 'counted' | 'voided';
      reason: string | null;
    }
  | { kind: 'reportReviewed'; outcome: 'dismissed' | 'actioned' }
  | { kind: 'reportDue'; reportId: string }
  | { kind: 'accountRestored' };

/** `alerts/{id}`: written by the server, read by `userId`. */
export interface Alert {
  id: string;
  userId: string;
  content: AlertContent;
  isRead: boolean;
  createdAt: Date;
}
