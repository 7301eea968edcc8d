export interface UploadOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Client interface to photo storage. Paths are write-once. */
export interface MediaStore {
  put(file: { uri: string }, path: string, options?: UploadOptions): Promise<string>;
  remove(url: string): Promise<void>;
  /** Maps a stored `url` to one that this device can load. */
  resolveUrl(url: string): string;
}

/** Server interface to photo storage. It accesses files by path and never fetches a URL. */
export interface ServerMediaStore {
  /** Returns the path for a URL issued by `put`, or null for any other `url`. */
  parsePath(url: string): string | null;
  getUrl(path: string): string;
  read(path: string): Promise<Uint8Array | null>;
  /** Does nothing if `path` already exists. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  remove(path: string): Promise<void>;
  list(directory: string): Promise<{ path: string; storedAt: Date }[]>;
}
