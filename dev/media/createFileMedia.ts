import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ServerMediaStore } from '@/domain/media/MediaStore';
import { type StackConfig, getServiceUrl } from '../stack/stackConfig';

const MEDIA_PATH = /^(?:[\w-]+\/)+[\w-]+\.(?:jpg|webp)$/;

export const getMediaDirectory = (stackConfig: StackConfig): string =>
  join(stackConfig.dataDir, 'media');

const ignoreErrorCode = (code: string) => (error: NodeJS.ErrnoException) => {
  if (error.code !== code) throw error;
  return null;
};

export function createFileMedia(stackConfig: StackConfig): ServerMediaStore {
  // Stored URLs always use localhost, so exported data works with and without --lan.
  const prefix = `${getServiceUrl({ ...stackConfig, host: 'localhost' }, 'local')}/media/`;
  const resolveFilePath = (path: string) => join(getMediaDirectory(stackConfig), path);
  return {
    getUrl: (path) => prefix + path,
    parsePath(url) {
      const path = url.slice(prefix.length);
      return url.startsWith(prefix) && MEDIA_PATH.test(path) ? path : null;
    },
    read: (path) => readFile(resolveFilePath(path)).catch(ignoreErrorCode('ENOENT')),
    async write(path, bytes) {
      await mkdir(dirname(resolveFilePath(path)), { recursive: true });
      await writeFile(resolveFilePath(path), bytes, { flag: 'wx' }).catch(
        ignoreErrorCode('EEXIST'),
      );
    },
    remove: (path) => rm(resolveFilePath(path), { force: true }),
    async list(directory) {
      if (!existsSync(resolveFilePath(directory))) return [];
      const names = await readdir(resolveFilePath(directory), { recursive: true });
      const paths = names.map((name) => directory + name).filter((path) => MEDIA_PATH.test(path));
      return Promise.all(
        paths.map(async (path) => ({ path, storedAt: (await stat(resolveFilePath(path))).mtime })),
      );
    },
  };
}
