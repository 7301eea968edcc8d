import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useLockedBreakpoint } from '@/hooks/theme/useLayout';
import { DirectionView } from './DirectionView';

interface Props {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Modal layer that traps and restores focus. Escape, Back and a backdrop press call `onClose`. */
export function Overlay({ label, onClose, children }: Props) {
  const styles = useStyles();
  useLockedBreakpoint();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <DirectionView style={styles.centre}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </DirectionView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
