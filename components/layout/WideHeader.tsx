import { View } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { useUnreadConversations } from '@/hooks/chat/useUnreadConversations';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { startSelling } from '@/hooks/shell/startSelling';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { QuickSearch } from '../search/QuickSearch';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { Column } from './Column';
import { SavedAndAlerts } from './SavedAndAlerts';
import { Wordmark } from './Wordmark';

const LINKS = [
  ['Search', 'common.nav.search'],
  ['PriceIndex', 'common.nav.priceIndex'],
  ['RecentlySold', 'common.nav.recentlySold'],
] as const;

export function WideHeader({ current, topInset }: { current: string; topInset: number }) {
  const t = useT();
  const styles = useStyles();
  const unread = useUnreadConversations();
  const getLinkColor = (screen: string) => (screen === current ? 'accentOnInk' : 'onInk');
  return (
    <View
      role="navigation"
      aria-label={t('common.nav.main')}
      style={[styles.header, { paddingTop: topInset }]}
    >
      <Column align="center" style={styles.bar}>
        <Tappable
          label={`${t('common.appName')}, ${t('common.nav.home')}`}
          onPress={() => openScreen('Home')}
          style={styles.target}
        >
          <Wordmark />
        </Tappable>
        <Row gap="none">
          {LINKS.map(([screen, name]) => (
            <Tappable
              key={screen}
              label={null}
              onPress={() => openScreen(screen)}
              style={[styles.target, styles.link]}
            >
              <Text variant="label" color={getLinkColor(screen)}>
                {t(name)}
              </Text>
            </Tappable>
          ))}
        </Row>
        <Stack fill>
          {current !== 'Home' && current !== 'Search' && <QuickSearch variant="header" />}
        </Stack>
        <Row gap="none">
          <SavedAndAlerts />
          <IconButton
            icon="chatbubbles-outline"
            color={getLinkColor('Inbox')}
            label={t('common.nav.inbox')}
            unread={unread}
            onPress={() => openScreen('Inbox')}
          />
          <IconButton
            icon="person-outline"
            color={getLinkColor('Account')}
            label={t('common.nav.account')}
            onPress={() => openScreen('Account')}
          />
        </Row>
        <Button variant="white" icon="add" label={t('common.nav.sell')} onPress={startSelling} />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { zIndex: 1, backgroundColor: colors.ink },
  bar: { height: 72, flexDirection: 'row' },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  link: { paddingHorizontal: space.ms },
}));
