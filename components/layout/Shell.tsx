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
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const typing = useKeyboardHeight() > 0;
  const header = wide && !FULL_SCREEN.includes(screen);
  const dock = !wide && !typing && !WITHOUT_DOCK.includes(screen);

  // Screens receive only the insets that the header, banner and dock have not consumed.
  const remaining = useMemo(
    () => ({
      ...insets,
      top: header || !online ? 0 : insets.top,
      bottom: dock || typing ? 0 : insets.bottom,
    }),
    [insets, header, online, dock, typing],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar style={online && (header || DARK_AT_TOP.includes(screen)) ? 'light' : 'auto'} />
      {!online && <OfflineBanner topInset={insets.top} />}
      {header && <WideHeader current={screen} topInset={online ? insets.top : 0} />}
      <View role="main" style={styles.page}>
        <WindowInsetsContext value={insets}>
          <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
        </WindowInsetsContext>
      </View>
      {dock && <Dock current={tab} bottomInset={insets.bottom} />}
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
