import { View } from 'react-native';
import { shadows } from '@/constants/effects';
import { radius, space } from '@/constants/metrics';
import { useUnreadConversations } from '@/hooks/chat/useUnreadConversations';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { startSelling } from '@/hooks/shell/startSelling';
import { createThemedStyles } from '@/hooks/theme/useColors';
import type { TabRoutes } from '@/types/navigation';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Tab = keyof TabRoutes;

const TABS = {
  Home: { icon: 'home', name: 'common.nav.home' },
  Search: { icon: 'search', name: 'common.nav.search' },
  Inbox: { icon: 'chatbubbles', name: 'common.nav.inbox' },
  Account: { icon: 'person', name: 'common.nav.account' },
} as const;

function DockTab({ tab, current, unread = 0 }: { tab: Tab; current: Tab; unread?: number }) {
  const t = useT();
  const styles = useStyles();
  const { icon, name } = TABS[tab];
  const label = t(name);
  const isActive = tab === current;
  const color = isActive ? 'accentOnInk' : 'idleOnInk';
  return (
    <Tappable
      label={unread > 0 ? t('common.nav.unread', { label, count: unread }) : label}
      aria-current={isActive ? 'page' : undefined}
      accessibilityState={{ selected: isActive }}
      onPress={() => openScreen(tab)}
      style={styles.tabButton}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <View>
          <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
          <CountBadge count={unread} />
        </View>
      </View>
      <Text variant="tiny" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}

export function Dock({ current, bottomInset }: { current: Tab; bottomInset: number }) {
  const t = useT();
  const styles = useStyles();
  const unread = useUnreadConversations();
  return (
    <View
      role="navigation"
      aria-label={t('common.nav.main')}
      style={[styles.dock, { paddingBottom: bottomInset }]}
    >
      <DockTab tab="Home" current={current} />
      <DockTab tab="Search" current={current} />
      <Tappable label={t('common.nav.sell')} onPress={startSelling} style={styles.tabButton}>
        <View style={styles.sell}>
          <Icon name="add" size={28} color="onAccent" />
        </View>
        <Text variant="tiny" color="onInk" maxFontSizeMultiplier={1.3}>
          {t('common.nav.sell')}
        </Text>
      </Tappable>
      <DockTab tab="Inbox" current={current} unread={unread} />
      <DockTab tab="Account" current={current} />
    </View>
  );
}

const round = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
} as const;

const useStyles = createThemedStyles((colors) => ({
  dock: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.lineOnInk,
    backgroundColor: colors.ink,
    boxShadow: shadows.dock,
  },
  tabButton: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: space.sm,
  },
  pill: { ...round, width: 44, height: 32 },
  activePill: { backgroundColor: colors.accentWashOnInk },
  sell: {
    ...round,
    width: 52,
    height: 52,
    borderWidth: 3,
    borderColor: colors.ink,
    backgroundColor: colors.accent,
    boxShadow: shadows.sell,
  },
}));
