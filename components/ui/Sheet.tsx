import BottomSheet, { BottomSheetTextInput, BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, use } from 'react';
import { Platform, ScrollView, TextInput, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { motion } from '@/constants/effects';
import { radius, space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useKeyboardHeight } from '@/hooks/theme/useKeyboardHeight';
import { useLayout } from '@/hooks/theme/useLayout';
import { IconButton } from './IconButton';
import { InputComponentContext } from './Input';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { WindowInsetsContext } from './WindowInsetsContext';

// In a browser, BottomSheetTextInput throws on blur (as of 5.2.14).
const SHEET_INPUT = {
  InputComponent:
    Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as unknown as typeof TextInput),
};

const SLIDE_ANIMATION = { duration: motion.slow, easing: Easing.bezier(...motion.curve) };

interface Props {
  title: string;
  onClose(): void;
  /** Fixed below the scrollable content. */
  footer?: ReactNode;
  children: ReactNode;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/**
 * Bottom sheet, or a centred dialog in the wide layout. Open while mounted, so keep form state in
 * the parent.
 */
export function Sheet({ title, onClose, footer, children }: Props) {
  const t = useT();
  const styles = useStyles();
  const { wide, height } = useLayout();
  const insets = use(WindowInsetsContext);
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = height - keyboardHeight - insets.top - space.huge;

  const body = (
    <View
      style={[
        styles.body,
        { maxHeight },
        wide ? [styles.dialog, { marginBottom: keyboardHeight }] : { paddingBottom: insets.bottom },
      ]}
    >
      <Row style={styles.header}>
        <Stack fill>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
        </Stack>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </View>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      {wide ? (
        body
      ) : (
        <BottomSheet
          // By default the sheet has the role "slider" and hides its content from screen readers.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={Handle}
          animationConfigs={SLIDE_ANIMATION}
          // Removes the container's `overflow: hidden`, which a browser scrolls when focus moves.
          detached={Platform.OS === 'web'}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          keyboardBlurBehavior="restore"
          android_keyboardInputMode="adjustPan"
          topInset={insets.top}
          onClose={onClose}
        >
          <BottomSheetView>
            <InputComponentContext value={SHEET_INPUT}>{body}</InputComponentContext>
          </BottomSheetView>
        </BottomSheet>
      )}
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    height: radius.sheet,
    marginBottom: -1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  body: { backgroundColor: colors.panel },
  dialog: { width: 480, paddingTop: space.md, borderRadius: radius.sheet },
  header: { paddingStart: space.lg, paddingEnd: space.ms },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
