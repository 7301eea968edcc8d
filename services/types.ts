import type { AppPushService } from '@/domain/alerts/PushService';
import type { MediaStore } from '@/domain/media/MediaStore';
import type { BillingService } from '@/domain/promotion/BillingService';

export interface AppConfig {
  firebase: { apiKey: string; authDomain: string; projectId: string };
  /** URLs have no trailing slash. */
  functionsUrl: string;
  webUrl: string;
  supportEmail: string;
  /** Emulator host and ports. Omitted in production. */
  emulators?: { host: string; authPort: number; firestorePort: number };
}

/** A feature whose adapter is missing is reported as unavailable. */
export interface Adapters {
  media?: MediaStore;
  push?: AppPushService;
  billing?: BillingService;
}

/** Configuration and adapter factory supplied by an entry point. */
export interface Setup {
  config: AppConfig;
  adapters(account: { userId(): string | null }): Adapters;
}
