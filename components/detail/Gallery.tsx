import { type ComponentRef, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useLayout } from '@/hooks/theme/useLayout';
import { DirectionView } from '../ui/DirectionView';
import { Photo } from '../ui/Photo';
import { Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  /** Empty while the listing loads; `thumbUrl` is the placeholder. */
  photoUrls: string[];
  thumbUrl: string | null;
  width: number;
  height: number;
}

export function Gallery({ photoUrls, thumbUrl, width, height }: Props) {
  const t = useT();
  const styles = useStyles();
  const { wide } = useLayout();
  const pager = useRef<ComponentRef<typeof ScrollView>>(null);
  const [current, setCurrent] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const getPhotoLabel = (index: number) =>
    t('detail.photo', { position: index + 1, total: photoUrls.length });
  const hasMultiplePhotos = photoUrls.length > 1;

  return (
    <Stack gap="ms">
      <DirectionView leftToRight style={[{ width, height }, wide && styles.rounded]}>
        <Photo url={thumbUrl} alt="" instant style={styles.placeholder} />
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setCurrent(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {photoUrls.map((url, index) => (
            <Tappable key={url} label={getPhotoLabel(index)} onPress={() => setViewerIndex(index)}>
              <Photo
                url={url}
                alt=""
                style={[{ width, height }, index === 0 && styles.transparent]}
              />
            </Tappable>
          ))}
        </ScrollView>
        {hasMultiplePhotos && (
          <View style={styles.dots}>
            {photoUrls.map((url, index) => (
              <View key={url} style={[styles.dot, index === current && styles.currentDot]} />
            ))}
          </View>
        )}
      </DirectionView>
      {wide && hasMultiplePhotos && (
        <DirectionView leftToRight style={styles.thumbnails}>
          {photoUrls.map((url, index) => (
            <Tappable
              key={url}
              label={getPhotoLabel(index)}
              onPress={() => pager.current?.scrollTo({ x: index * width, animated: false })}
              style={[styles.pick, index === current && styles.picked]}
            >
              <Photo url={url} alt="" style={styles.small} />
            </Tappable>
          ))}
        </DirectionView>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photoUrls={photoUrls}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rounded: { overflow: 'hidden', borderRadius: radius.sheet },
  placeholder: { position: 'absolute', inset: 0 },
  transparent: { backgroundColor: 'transparent' },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  dots: {
    position: 'absolute',
    bottom: space.ms,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.softOnInk },
  currentDot: { width: 18, backgroundColor: colors.onInk },
  pick: { padding: 2, borderRadius: radius.tile + 4, borderWidth: 2, borderColor: 'transparent' },
  picked: { borderColor: colors.text },
  small: { width: 64, height: 64, borderRadius: radius.tile },
}));
