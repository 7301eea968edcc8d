import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import express, { type RequestHandler, Router } from 'express';
import { PHOTO_LIMITS } from '@/domain/media/limits';
import { getPhotoPath } from '@/domain/media/paths';
import { isDocumentId } from '@/domain/storage/ids';
import type { StackConfig } from '../stack/stackConfig';
import { createFileMedia, getMediaDirectory, getTombstonePath } from './createFileMedia';

type PhotoHandler = RequestHandler<{ userId: string; photoId: string }>;

const PHOTO_ROUTE = `/${getPhotoPath(':userId', ':photoId')}`;

/** Trusts the `X-User-Id` header. A production store must verify an ID token instead. */
const requireOwner: PhotoHandler = (request, response, next) => {
  const { userId, photoId } = request.params;
  if (!isDocumentId(userId) || !isDocumentId(photoId)) response.sendStatus(400);
  else if (request.get('X-User-Id') !== userId) response.sendStatus(403);
  else next();
};

const parseBody = express.raw({ type: () => true, limit: PHOTO_LIMITS.maxBytes });

export function createMediaRouter(stackConfig: StackConfig) {
  const mediaDirectory = getMediaDirectory(stackConfig);

  // Synchronous, so that no other request runs between the write-once check and the write.
  const putPhoto: PhotoHandler = ({ params, body }, response) => {
    const path = getPhotoPath(params.userId, params.photoId);
    const filePath = join(mediaDirectory, path);
    if (!body?.length) return response.sendStatus(400);
    if (existsSync(filePath) || existsSync(getTombstonePath(stackConfig, path)))
      return response.sendStatus(409);
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, body);
    return response.sendStatus(201);
  };

  const deletePhoto: PhotoHandler = async ({ params }, response) => {
    await createFileMedia(stackConfig).remove(getPhotoPath(params.userId, params.photoId));
    response.sendStatus(204);
  };

  return Router()
    .put(PHOTO_ROUTE, requireOwner, parseBody, putPhoto)
    .delete(PHOTO_ROUTE, requireOwner, deletePhoto)
    .use(express.static(mediaDirectory, { immutable: true, maxAge: '1y' }));
}
