export interface AlertsCalls {
  /** Marks the caller's alerts as read, up to and including the epoch time `createdUntilMs`. */
  markAlertsRead(input: { createdUntilMs: number }): void;
}
