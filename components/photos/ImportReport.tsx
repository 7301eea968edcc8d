import { isolate } from '@/domain/language/bidi';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import { useT } from '@/hooks/language/useLanguage';
import type { ImportFailure } from '@/hooks/photos/usePhotoImport';
import { Notice } from '../ui/Notice';
import { PermissionNotice } from './PermissionNotice';

interface Props {
  failures: ImportFailure[];
  skippedCount: number;
  isFull: boolean;
}

/** Explains the photo limit and each file that was not added. */
export function ImportReport({ failures, skippedCount, isFull }: Props) {
  const t = useT();
  return (
    <>
      {isFull && (
        <Notice
          tone={skippedCount > 0 ? 'warning' : 'neutral'}
          title={skippedCount > 0 ? t('sell.photos.skipped', { count: skippedCount }) : undefined}
          message={t('sell.photos.limitReached', { max: LISTING_LIMITS.maxPhotos })}
        />
      )}
      {failures.map(({ fileName, error }, index) =>
        error.code === 'sell.errors.permission.library' ? (
          <PermissionNotice key={index} source="library" />
        ) : (
          <Notice
            key={index}
            tone="error"
            title={fileName ? isolate(fileName) : undefined}
            message={t(error.code, error.values)}
          />
        ),
      )}
    </>
  );
}
