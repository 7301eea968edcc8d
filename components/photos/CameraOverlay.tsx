import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use, useRef, useState } from 'react';
import { View } from 'react-native';
import { maxWidth, radius, space } from '@/constants/metrics';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import type { PickedFile } from '@/domain/media/pickedFile';
import { useT } from '@/hooks/language/useLanguage';
import { useCameraAccess } from '@/hooks/photos/useCameraAccess';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Overlay } from '../ui/Overlay';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { WindowInsetsContext } from '../ui/WindowInsetsContext';
import { PermissionNotice } from './PermissionNotice';

interface Props {
  photoCount: number;
  /** Errors from importing the last capture. */
  report: ReactNode;
  onCapture(file: PickedFile): Promise<void>;
  onClose(): void;
}

/** Full-screen camera that stays open between captures, until the photo limit is reached. */
export function CameraOverlay({ photoCount, report, onCapture, onClose }: Props) {
  const t = useT();
  const styles = useStyles();
  const insets = use(WindowInsetsContext);
  const access = useCameraAccess();
  const cameraRef = useRef<CameraView>(null);
  const [canCapture, setCanCapture] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function capturePhoto() {
    if (!cameraRef.current) return;
    setCanCapture(false);
    setHasFailed(false);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      await onCapture({ uri });
      if (photoCount + 1 >= LISTING_LIMITS.maxPhotos) onClose();
    } catch {
      setHasFailed(true);
    }
    setCanCapture(true);
  }

  return (
    <Overlay label={t('sell.photos.camera')} onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Stack fill style={styles.column}>
          <Row justify="space-between">
            <Text variant="strong" color="onInk" aria-live="polite">
              {t('sell.photos.count', { number: photoCount, max: LISTING_LIMITS.maxPhotos })}
            </Text>
            <Button variant="white" label={t('common.done')} onPress={onClose} />
          </Row>
          {access === 'denied' && <PermissionNotice source="camera" />}
          {hasFailed && <Notice tone="error" message={t('sell.errors.camera')} />}
          {report}
          {access === 'granted' && (
            <>
              <View style={styles.viewfinder}>
                <CameraView
                  ref={cameraRef}
                  facing="back"
                  responsiveOrientationWhenOrientationLocked
                  onCameraReady={() => setCanCapture(true)}
                  onMountError={() => setHasFailed(true)}
                  style={styles.camera}
                />
              </View>
              <Tappable
                label={t('sell.photos.shutter')}
                disabled={!canCapture}
                onPress={capturePhoto}
                style={styles.shutter}
              >
                <View style={styles.shutterFill} />
              </Tappable>
            </>
          )}
        </Stack>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignSelf: 'stretch', alignItems: 'center', backgroundColor: colors.ink },
  column: { width: '100%', maxWidth: maxWidth.reading, padding: space.md },
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
  camera: { flex: 1 },
  shutter: {
    alignSelf: 'center',
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onInk,
  },
  shutterFill: { width: 58, height: 58, borderRadius: radius.pill, backgroundColor: colors.onInk },
}));
