import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ServerMediaStore } from '@/domain/media/MediaStore';
import { computeSha256 } from '@/functions/src/core/computeSha256';
import { type StackConfig, getServiceUrl } from '../stack/stackConfig';
import { getStoredUrlPrefix, isMediaPath, parseMediaPath } from './mediaUrls';

export const getMediaDirectory = (stackConfig: StackConfig): string =>
  join(stackConfig.dataDir, 'media');

/** Marks `path` as removed. The name is a hash, so it keeps no user id after account deletion. */
export const getTombstonePath = (stackConfig: StackConfig, path: string): string =>
  join(stackConfig.dataDir, 'media-tombstones', computeSha256(path));

const ignoreErrorCode = (code: string) => (error: NodeJS.ErrnoException) => {
  if (error.code !== code) throw error;
  return null;
};

async function writeFileIfMissing(filePath: string, bytes: Uint8Array): Promise<void> {
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes, { flag: 'wx' }).catch(ignoreErrorCode('EEXIST'));
}

export function createFileMedia(
  stackConfig: StackConfig,
  serverUrl = getServiceUrl(stackConfig, 'local'),
): ServerMediaStore {
  const resolveFilePath = (path: string) => join(getMediaDirectory(stackConfig), path);
  return {
    getUrl: (path) => getStoredUrlPrefix(serverUrl) + path,
    parsePath: (url) => parseMediaPath(serverUrl, url),
    read: (path) => readFile(resolveFilePath(path)).catch(ignoreErrorCode('ENOENT')),
    write: (path, bytes) => writeFileIfMissing(resolveFilePath(path), bytes),
    async remove(path) {
      await writeFileIfMissing(getTombstonePath(stackConfig, path), new Uint8Array());
      await rm(resolveFilePath(path), { force: true });
    },
    async list(directory) {
      if (!existsSync(resolveFilePath(directory))) return [];
      const names = await readdir(resolveFilePath(directory), { recursive: true });
      const paths = names.map((name) => directory + name).filter(isMediaPath);
      const entries = await Promise.all(
        paths.map(async (path) => {
          // A file can be removed between `readdir` and `stat`.
          const stats = await stat(resolveFilePath(path)).catch(ignoreErrorCode('ENOENT'));
          return stats ? [{ path, storedAt: stats.mtime }] : [];
        }),
      );
      return entries.flat();
    },
  };
}
