import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/metrics';
import { useWelcome } from '@/hooks/account/useWelcome';
import { useT } from '@/hooks/language/useLanguage';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useLayout } from '@/hooks/theme/useLayout';
import { LiveDial } from '../layout/LiveDial';
import { Wordmark } from '../layout/Wordmark';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { WelcomeCard } from './WelcomeCard';

export function WelcomeView() {
  const t = useT();
  const styles = useStyles();
  const { wide, width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const welcome = useWelcome();
  usePageTitle(t('common.signIn'));
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={[styles.picture, wide && styles.widePicture]}>
        <LiveDial size={wide ? Math.min(width * 0.56, height * 0.92) : height * 0.84} />
      </View>
      <Row justify="space-between" style={styles.header}>
        <Wordmark />
        <IconButton
          icon="close"
          color="onInk"
          fill="tileOnInk"
          label={t('common.close')}
          onPress={welcome.close}
        />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={wide && styles.wideForm}
        contentContainerStyle={styles.form}
      >
        <WelcomeCard {...welcome} />
      </ScrollView>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ink },
  picture: {
    ...centred,
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    overflow: 'hidden',
  },
  widePicture: { start: '40%' },
  header: { paddingHorizontal: space.md, paddingTop: space.ms },
  wideForm: { width: '40%' },
  form: { ...centred, flexGrow: 1, padding: space.md, paddingBottom: space.huge },
}));
