/** Subscription callbacks. `next` can follow `error` after a reconnection. */
export interface Observer<T> {
  next(value: T): void;
  error(error: unknown): void;
}

export type Unsubscribe = () => void;
