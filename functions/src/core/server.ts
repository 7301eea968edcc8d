import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerPushService } from '@/domain/alerts/PushService';
import type { ServerMediaStore } from '@/domain/media/MediaStore';
import type { ReceiptVerifier } from '@/domain/promotion/BillingService';

/** What an entry point hands in. Without an adapter, its feature is refused as unavailable. */
export interface ServerServices {
  media?: ServerMediaStore;
  push?: ServerPushService;
  receipts?: ReceiptVerifier;
  /** Where the web app is served, without a trailing slash. */
  webUrl(): string;
}

/** All that a handler may touch. Handlers take the time from here, so that tests can set it. */
export interface Server extends ServerServices {
  db: Firestore;
  auth: Auth;
  now(): Date;
}
