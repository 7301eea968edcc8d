/** `path` is the screen that tapping the push opens, as in the app's links. */
export interface PushData {
  path: string;
}

export interface Push {
  title: string;
  body: string;
  data: PushData;
}

export interface PushService {
  /** Asks for permission if it has to. Null means that it was denied. */
  register(): Promise<string | null>;
  /** Stops delivery to this device until the next `register`. Must take effect while offline. */
  unregister(): Promise<void>;
  /** Reports pushes that arrive while the app is open, and ones that the user tapped. */
  listen(listeners: { arrived(push: Push): void; tapped(push: Push): void }): () => void;
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}

export type AppPushService = Omit<PushService, 'send'>;
export type ServerPushService = Pick<PushService, 'send'>;
