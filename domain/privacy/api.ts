export interface PrivacyCalls {
  exportUserData(input: null): { json: string };
  /** `userId` is the account that the user confirmed. It must be the caller's. */
  deleteAccount(input: { userId: string }): void;
}
