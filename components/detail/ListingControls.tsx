import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { goBack } from '@/hooks/shell/navigation';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export const LISTING_CONTROLS_HEIGHT = TOUCH_TARGET + 2 * space.sm;

interface Props {
  /** With a title, the controls form an opaque bar. With null, they overlay the gallery. */
  title: string | null;
  children: ReactNode;
}

export function ListingControls({ title, children }: Props) {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      justify="space-between"
      style={[styles.controls, title === null ? styles.overlay : styles.bar, { top }]}
    >
      <IconButton
        icon="chevron-back"
        color="onInk"
        fill="scrim"
        label={t('common.back')}
        onPress={goBack}
      />
      {title !== null && (
        <Text
          testID="listing-bar-title"
          aria-hidden
          variant="strong"
          direction="auto"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Row gap="xs">{children}</Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    zIndex: 1,
    start: 0,
    end: 0,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
  },
  overlay: { pointerEvents: 'box-none' },
  bar: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.page },
  title: { flex: 1 },
}));
