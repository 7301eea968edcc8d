import { use, useState } from 'react';
import { space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { WindowInsetsContext } from '../ui/WindowInsetsContext';
import { ZoomablePhoto } from './ZoomablePhoto';

const DOUBLE_TAP_ZOOM = 2.5;

interface Props {
  photoUrls: string[];
  initialIndex: number;
  onClose(): void;
}

export function PhotoViewer({ photoUrls, initialIndex, onClose }: Props) {
  const t = useT();
  const styles = useStyles();
  const insets = use(WindowInsetsContext);
  const [{ index, zoom }, setView] = useState({ index: initialIndex, zoom: 1 });
  const total = photoUrls.length;
  const label = t('detail.photo', { position: index + 1, total });
  const moveIndex = (offset: number) =>
    setView({ index: (index + offset + total) % total, zoom: 1 });
  const toggleZoom = () => setView({ index, zoom: zoom > 1 ? 1 : DOUBLE_TAP_ZOOM });

  return (
    <Overlay label={label} onClose={onClose}>
      <Stack
        gap="none"
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row justify="space-between" style={styles.bar}>
          <IconButton icon="close" color="onInk" label={t('common.close')} onPress={onClose} />
          <IconButton
            icon={zoom > 1 ? 'contract-outline' : 'expand-outline'}
            color="onInk"
            label={t(zoom > 1 ? 'detail.zoomOut' : 'detail.zoomIn')}
            onPress={toggleZoom}
          />
        </Row>
        <ZoomablePhoto
          key={index}
          url={photoUrls[index] ?? null}
          alt={label}
          zoom={zoom}
          onZoom={(to) => setView({ index, zoom: to })}
          onDoubleTap={toggleZoom}
          onSwipe={moveIndex}
        />
        {total > 1 && (
          <Row justify="center" gap="lg" style={styles.bar}>
            <IconButton
              icon="chevron-back"
              color="onInk"
              label={t('detail.previousPhoto')}
              onPress={() => moveIndex(-1)}
            />
            <Text variant="label" color="onInk">
              {label}
            </Text>
            <IconButton
              icon="chevron-forward"
              color="onInk"
              label={t('detail.nextPhoto')}
              onPress={() => moveIndex(1)}
            />
          </Row>
        )}
      </Stack>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { position: 'absolute', inset: 0, backgroundColor: colors.ink },
  bar: { padding: space.sm },
}));
