import type { Language } from '../language/languages';

export type Role = 'user' | 'moderator';

/** `users/{id}`. Public, so it never holds the email. */
export interface User {
  id: string;
  displayName: string;
  city: string | null;
  role: Role;
  suspended: boolean;
  emailConfirmed: boolean;
  createdAt: Date;
}

/** `users/{id}/private/account`: written by the server, read by its owner. */
export interface PrivateAccount {
  email: string;
  termsAcceptedAt: Date;
  /** The moderator's reason, set while the account is suspended. */
  suspensionReason?: string | null;
}

export const NOTIFICATION_TOPICS = ['priceDrops', 'savedSearches', 'messages', 'offers'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** `users/{id}/private/settings`: created with the profile, then written by its owner. */
export interface UserSettings {
  language: Language;
  pushToken: string | null;
  notify: Record<NotificationTopic, boolean>;
}

export const buildDefaultSettings = (language: Language): UserSettings => ({
  language,
  pushToken: null,
  notify: { priceDrops: true, savedSearches: true, messages: true, offers: true },
});

/** The current user. `role` comes from the ID token. */
export type SignedInUser = User & { email: string };
