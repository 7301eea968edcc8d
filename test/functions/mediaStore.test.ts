import express from 'express';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createFileMedia } from '@/dev/media/createFileMedia';
import { createLocalMedia } from '@/dev/media/createLocalMedia';
import { createMediaRouter } from '@/dev/media/createMediaRouter';
import { generateId } from '@/dev/seed/generateId';
import { getPhotoPath } from '@/domain/media/paths';
import { describeMediaStoreContract } from '../contracts/mediaStore';
import { Paths } from '../support/nodeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../support/nodeFileSystem'));

const dataDir = mkdtempSync(join(tmpdir(), 'mahog-contract-'));
const stackConfig = { name: 'test', host: 'localhost', dataDir } as const;
let httpServer;
let serverUrl;

beforeAll(async () => {
  httpServer = express().use('/media', createMediaRouter(stackConfig)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  serverUrl = `http://127.0.0.1:${httpServer.address().port}`;
});

afterAll(() => {
  httpServer.close();
  rmSync(dataDir, { recursive: true });
});

function createClient(userId) {
  Paths.document = pathToFileURL(join(dataDir, generateId())).href;
  return createLocalMedia({ serverUrl, userId: () => userId });
}

async function createFile(bytes) {
  const path = join(dataDir, `${generateId()}.jpg`);
  await writeFile(path, bytes);
  return { uri: pathToFileURL(path).href };
}

describeMediaStoreContract('native adapter and file server', () => ({
  server: createFileMedia(stackConfig, serverUrl),
  createClient,
  createFile,
}));

test('the native adapter returns the URL of a copy in the document directory', async () => {
  const file = await createFile(Buffer.from('photo'));
  const url = await createClient('seller').put(file, getPhotoPath('seller', generateId()));
  expect(url.startsWith(Paths.document)).toBe(true);
  expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('photo');
});
