export interface UploadOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** The app's side of photo storage. A path is written once. */
export interface MediaStore {
  put(file: { uri: string }, path: string, options?: UploadOptions): Promise<string>;
  remove(url: string): Promise<void>;
  /** The address from which this device loads a stored photo. */
  locate(url: string): string;
}

/** The server's side of the same storage. It works on paths, and never fetches an address. */
export interface ServerMediaStore {
  /** The path that a URL returned by `put` stands for, or null for any other URL. */
  pathOf(url: string): string | null;
  urlOf(path: string): string;
  read(path: string): Promise<Uint8Array | null>;
  /** Leaves a path that was written before as it is. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  remove(path: string): Promise<void>;
  list(folder: string): Promise<{ path: string; storedAt: Date }[]>;
}
