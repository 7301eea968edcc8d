import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants/metrics';
import type { DraftPhoto } from '@/domain/sell/listingForm';
import { useT } from '@/hooks/language/useLanguage';
import type { UploadState } from '@/hooks/photos/usePhotoUploads';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { DirectionView } from '../ui/DirectionView';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { DraftImage } from './DraftImage';

interface Props {
  directory: string;
  photo: DraftPhoto;
  index: number;
  photoCount: number;
  upload: UploadState;
  onPressIn(): void;
  onOpen(): void;
  onRetry(): void;
  onRemove(): void;
}

function UploadProgress({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.overlay}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function PhotoTile({
  directory,
  photo,
  index,
  photoCount,
  upload,
  onPressIn,
  onOpen,
  onRetry,
  onRemove,
}: Props) {
  const t = useT();
  const styles = useStyles();
  const position = { number: index + 1, total: photoCount };
  const hasFailed = upload.status === 'failed';
  return (
    <DirectionView testID="photo-tile" style={styles.tile}>
      <Tappable
        label={t(hasFailed ? 'sell.photos.retry' : 'sell.photos.position', position)}
        onPressIn={onPressIn}
        onPress={hasFailed ? onRetry : onOpen}
        style={StyleSheet.absoluteFill}
      >
        <DraftImage directory={directory} photo={photo} style={styles.image} />
        {hasFailed && (
          <View style={[styles.overlay, styles.failed]}>
            <Icon name="refresh" color="onInk" />
            <Text variant="label" color="onInk" align="center">
              {t('common.retry')}
            </Text>
          </View>
        )}
      </Tappable>
      {upload.status === 'uploading' && (
        <UploadProgress label={t('sell.photos.uploading', position)} fraction={upload.fraction} />
      )}
      {index === 0 && !hasFailed && (
        <View style={styles.cover}>
          <Pill label={t('sell.photos.cover')} />
        </View>
      )}
      <Tappable label={t('sell.photos.remove', position)} onPress={onRemove} style={styles.remove}>
        <View style={styles.removeCircle}>
          <Icon name="close" size={16} color="onInk" />
        </View>
      </Tappable>
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1 },
  image: { flex: 1, borderRadius: radius.panel, borderWidth: 1, borderColor: colors.line },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  failed: {
    justifyContent: 'flex-end',
    paddingBottom: space.sm,
    backgroundColor: colors.heavyScrim,
  },
  track: { width: '70%', height: 4, borderRadius: radius.pill, backgroundColor: colors.frost },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.mint },
  cover: { position: 'absolute', start: 6, bottom: 6, pointerEvents: 'none' },
  remove: {
    position: 'absolute',
    top: -space.sm,
    end: -space.sm,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeCircle: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.heavyScrim },
}));
