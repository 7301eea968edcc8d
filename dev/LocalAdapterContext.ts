/** Constructor input of the local client adapters. */
export interface LocalAdapterContext {
  /** Base URL of the local adapter server, reachable from this device. */
  serverUrl: string;
  userId(): string | null;
}
