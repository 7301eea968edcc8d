import type { LocalAdapterContext } from '../LocalAdapterContext';
import { parseMediaPath } from './mediaUrls';

/** File server access shared by the native and web `MediaStore` adapters. */
export function createFileServerClient({ serverUrl, userId }: LocalAdapterContext) {
  const getRequestUrl = (path: string) => `${serverUrl}/media/${path}`;
  const getHeaders = () => ({ 'X-User-Id': userId() ?? '' });

  return {
    getRequestUrl,
    getHeaders,

    resolveUrl(url: string): string {
      const path = parseMediaPath(serverUrl, url);
      return path ? getRequestUrl(path) : url;
    },

    async deleteFile(path: string): Promise<void> {
      const response = await fetch(getRequestUrl(path), {
        method: 'DELETE',
        headers: getHeaders(),
      });
      if (!response.ok) throw new Error(`DELETE ${path} returned status ${response.status}.`);
    },
  };
}
