import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/effects';
import { radius, space } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { SavedAndAlerts } from '../layout/SavedAndAlerts';
import { Wordmark } from '../layout/Wordmark';
import { Row, Stack } from '../ui/Stack';

const HEIGHT = 52;
export const CAPSULE_BOTTOM = space.ms + HEIGHT;

/** Floating header of Home in the narrow layout. */
export function Capsule() {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  return (
    <>
      <View testID="status-bar-backdrop" style={[styles.statusBarBackdrop, { height: topInset }]} />
      <Row gap="none" style={[styles.capsule, { top: topInset + space.ms }]}>
        <Stack fill>
          <Wordmark />
        </Stack>
        <SavedAndAlerts />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Keeps the light status bar legible when the page scrolls under it.
  statusBarBackdrop: {
    position: 'absolute',
    zIndex: 2,
    start: 0,
    end: 0,
    backgroundColor: colors.ink,
  },
  capsule: {
    position: 'absolute',
    zIndex: 2,
    start: space.md,
    end: space.md,
    height: HEIGHT,
    paddingStart: space.ms,
    paddingEnd: space.sm,
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.tileOnInk,
    backgroundColor: colors.ink,
    boxShadow: shadows.capsule,
  },
}));
