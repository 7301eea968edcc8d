import { Image } from 'expo-image';
import mark from '@/assets/mark.png';
import { useT } from '@/hooks/language/useLanguage';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Logo and app name, for dark backgrounds. */
export function Wordmark() {
  const t = useT();
  return (
    <Row>
      <Image source={mark} accessibilityLabel="" style={{ width: 30, height: 30 }} />
      <Text variant="subtitle" color="onInk" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}
