/** Subdirectory of a phone's document directory that holds its stored photos. */
export const DEVICE_MEDIA_DIRECTORY = 'mahog-media';

const DEVICE_URL = new RegExp(`^file:///[^?#]*/${DEVICE_MEDIA_DIRECTORY}/(.+)$`);

export const isMediaPath = (path: string): boolean =>
  /^(?:[\w-]+\/)+[\w-]+\.(?:jpg|webp)$/.test(path);

/** Stored URLs always use localhost, so exported data works with and without --lan. */
export const getStoredUrlPrefix = (serverUrl: string): string =>
  `${serverUrl.replace(/\/\/[^:/]+/, '//localhost')}/media/`;

/** Returns the path of a file server URL or a phone's file URL, or null for any other `url`. */
export function parseMediaPath(serverUrl: string, url: string): string | null {
  const prefix = getStoredUrlPrefix(serverUrl);
  const path = url.startsWith(prefix) ? url.slice(prefix.length) : DEVICE_URL.exec(url)?.[1];
  return path && isMediaPath(path) ? path : null;
}
