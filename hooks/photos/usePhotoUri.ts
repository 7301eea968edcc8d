import { useEffect, useState } from 'react';
import { toAppError } from '@/domain/errors/toAppError';
import type { DraftPhoto } from '@/domain/sell/listingForm';
import { getDraftPhotoPath } from '@/domain/sell/storageEntries';
import { subscribeWhenLoaded } from '../core/subscribeWhenLoaded';

/** Returns the URI to display for `photo`. Prefers the local file, which also loads offline. */
export function usePhotoUri(directory: string, photo: DraftPhoto): string | null {
  const path = photo.isLocal ? getDraftPhotoPath(directory, photo.id) : null;
  const [file, setFile] = useState<{ path: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (!path) return;
    return subscribeWhenLoaded(({ photos }) => {
      photos.local.readUri(path).then((uri) => setFile({ path, uri }), toAppError);
    });
  }, [path]);

  if (!path) return photo.url;
  return file?.path === path ? (file.uri ?? photo.url) : null;
}
