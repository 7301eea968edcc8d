import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/hooks/core/useOnline';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useKeyboardHeight } from '@/hooks/theme/useKeyboardHeight';
import { useLayout } from '@/hooks/theme/useLayout';
import type { Destinations, TabRoutes } from '@/types/navigation';
import { WindowInsetsContext } from '../ui/WindowInsetsContext';
import { Dock } from './Dock';
import { OfflineBanner } from './OfflineBanner';
import { ToastHost } from './ToastHost';
import { WideHeader } from './WideHeader';

type Destination = keyof Destinations;

const FULL_SCREEN: Destination[] = ['Welcome', 'Sell', 'EditListing'];
const WITHOUT_DOCK: Destination[] = [
  ...FULL_SCREEN,
  'Listing',
  'Conversation',
  'Promote',
  'ModerationCase',
  'DeleteAccount',
];
const DARK_AT_TOP: Destination[] = ['Home', 'Welcome'];

interface Props {
  screen: Destination;
  /** The active tab, even when a stack screen covers it. */
  tab: keyof TabRoutes;
  children: ReactNode;
}

/** App frame: header or dock, offline banner, toasts and keyboard avoidance. */
export function Shell({ screen, tab, children }: Props) {
  const styles = useStyles();
  const { wide } = useLayout();
  const isOnline = useOnline();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const hasHeader = wide && !FULL_SCREEN.includes(screen);
  const hasDock = !wide && !isKeyboardOpen && !WITHOUT_DOCK.includes(screen);

  // Screens receive only the insets that the header, banner and dock have not consumed.
  const remaining = useMemo(
    () => ({
      ...insets,
      top: hasHeader || !isOnline ? 0 : insets.top,
      bottom: hasDock || isKeyboardOpen ? 0 : insets.bottom,
    }),
    [insets, hasHeader, isOnline, hasDock, isKeyboardOpen],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar
        style={isOnline && (hasHeader || DARK_AT_TOP.includes(screen)) ? 'light' : 'auto'}
      />
      {!isOnline && <OfflineBanner topInset={insets.top} />}
      {hasHeader && <WideHeader current={screen} topInset={isOnline ? insets.top : 0} />}
      <View role="main" style={styles.page}>
        <WindowInsetsContext value={insets}>
          <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
        </WindowInsetsContext>
      </View>
      {hasDock && <Dock current={tab} bottomInset={insets.bottom} />}
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
