import { beforeEach, describe, expect, test } from '@jest/globals';
import { generateId } from '@/dev/seed/generateId';
import { PHOTO_LIMITS } from '@/domain/media/limits';
import type { MediaStore, ServerMediaStore } from '@/domain/media/MediaStore';
import { getPhotoPath, getThumbnailPath, getUserDirectory } from '@/domain/media/paths';
import { getEvidenceDirectory } from '@/functions/src/moderation/evidencePhotos';

interface MediaStoreFixture {
  server: ServerMediaStore;
  /** Returns a client on a new device, signed in as `userId` unless it is null. */
  createClient(userId: string | null): MediaStore;
  /** Returns a file that a client's `put` can read. */
  createFile(bytes: Buffer): Promise<{ uri: string }>;
}

const ORIGINAL_BYTES = Buffer.from('original');
const REPLACEMENT_BYTES = Buffer.from('replacement');

const generateEvidencePath = () => `${getEvidenceDirectory(generateId())}${generateId()}.jpg`;

/** Registers the tests that every pair of `MediaStore` and `ServerMediaStore` must pass. */
export function describeMediaStoreContract(name: string, getFixture: () => MediaStoreFixture) {
  describe(`MediaStore contract: ${name}`, () => {
    let fixture: MediaStoreFixture;
    let ownerId: string;
    let owner: MediaStore;
    let path: string;

    const putBytes = async (client: MediaStore, bytes: Buffer, targetPath = path) =>
      client.put(await fixture.createFile(bytes), targetPath);

    async function readStoredBytes() {
      const bytes = await fixture.server.read(path);
      return bytes && Buffer.from(bytes);
    }

    beforeEach(() => {
      fixture = getFixture();
      ownerId = generateId();
      owner = fixture.createClient(ownerId);
      path = getPhotoPath(ownerId, generateId());
    });

    test('the server maps the URL from put to its path', async () => {
      expect(fixture.server.parsePath(await putBytes(owner, ORIGINAL_BYTES))).toBe(path);
    });

    test('the server maps the URL from getUrl to its path', () => {
      expect(fixture.server.parsePath(fixture.server.getUrl(path))).toBe(path);
    });

    test('the server reads the uploaded bytes', async () => {
      await putBytes(owner, ORIGINAL_BYTES);
      expect(await readStoredBytes()).toEqual(ORIGINAL_BYTES);
    });

    test("the server lists an upload in its owner's directory", async () => {
      await putBytes(owner, ORIGINAL_BYTES);
      expect(await fixture.server.list(getUserDirectory(ownerId))).toMatchObject([{ path }]);
    });

    test('a signed-out client on another device loads the photo', async () => {
      const url = await putBytes(owner, ORIGINAL_BYTES);
      const response = await fetch(fixture.createClient(null).resolveUrl(url));
      expect(Buffer.from(await response.arrayBuffer())).toEqual(ORIGINAL_BYTES);
    });

    test('a client cannot overwrite a path', async () => {
      await putBytes(owner, ORIGINAL_BYTES);
      await expect(putBytes(owner, REPLACEMENT_BYTES)).rejects.toThrow();
      expect(await readStoredBytes()).toEqual(ORIGINAL_BYTES);
    });

    test('the server does not overwrite a path', async () => {
      await putBytes(owner, ORIGINAL_BYTES);
      await fixture.server.write(path, REPLACEMENT_BYTES);
      expect(await readStoredBytes()).toEqual(ORIGINAL_BYTES);
    });

    test('the owner removes a photo', async () => {
      await owner.remove(await putBytes(owner, ORIGINAL_BYTES));
      expect(await readStoredBytes()).toBeNull();
    });

    test('a path cannot be written again after a client removed it', async () => {
      await owner.remove(await putBytes(owner, ORIGINAL_BYTES));
      await expect(putBytes(owner, REPLACEMENT_BYTES)).rejects.toThrow();
    });

    test('a path cannot be written again after the server removed it', async () => {
      await putBytes(owner, ORIGINAL_BYTES);
      await fixture.server.remove(path);
      await expect(putBytes(owner, REPLACEMENT_BYTES)).rejects.toThrow();
    });

    describe.each([
      ['another user', generateId()],
      ['a signed-out client', null],
    ])('%s', (_description, userId) => {
      test("cannot write to the owner's directory", async () => {
        await expect(putBytes(fixture.createClient(userId), ORIGINAL_BYTES)).rejects.toThrow();
      });

      test("cannot remove the owner's photo", async () => {
        const url = await putBytes(owner, ORIGINAL_BYTES);
        await expect(fixture.createClient(userId).remove(url)).rejects.toThrow();
      });
    });

    test('a client cannot write a thumbnail', async () => {
      const thumbnailPath = getThumbnailPath(ownerId, generateId());
      await expect(putBytes(owner, ORIGINAL_BYTES, thumbnailPath)).rejects.toThrow();
    });

    test('a client cannot write evidence', async () => {
      await expect(putBytes(owner, ORIGINAL_BYTES, generateEvidencePath())).rejects.toThrow();
    });

    test('a client cannot remove evidence', async () => {
      const evidencePath = generateEvidencePath();
      await fixture.server.write(evidencePath, ORIGINAL_BYTES);
      await expect(owner.remove(fixture.server.getUrl(evidencePath))).rejects.toThrow();
    });

    test('a file of maxBytes is accepted', async () => {
      await putBytes(owner, Buffer.alloc(PHOTO_LIMITS.maxBytes));
      expect((await readStoredBytes())?.length).toBe(PHOTO_LIMITS.maxBytes);
    });

    test('a file over maxBytes is rejected', async () => {
      await expect(putBytes(owner, Buffer.alloc(PHOTO_LIMITS.maxBytes + 1))).rejects.toThrow();
    });

    test.each<[string, () => string]>([
      ['another host', () => `https://photos.example/media/${path}`],
      ['a file outside the store', () => `file:///Pictures/${path}`],
      ['a parent directory segment', () => fixture.server.getUrl(`users/other/../../${path}`)],
      ['a bare path', () => path],
    ])('a URL with %s maps to no path', (_description, buildUrl) => {
      expect(fixture.server.parsePath(buildUrl())).toBeNull();
    });
  });
}
