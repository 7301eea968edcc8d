import { Linking, Platform } from 'react-native';
import { useT } from '@/hooks/language/useLanguage';
import { showError } from '@/hooks/shell/useToast';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function PermissionNotice({ source }: { source: 'library' | 'camera' }) {
  const t = useT();
  return (
    <Notice tone="error" message={t(`sell.errors.permission.${source}`)}>
      {Platform.OS === 'web' ? (
        <Text variant="small" color="error">
          {t('sell.photos.browserSettings')}
        </Text>
      ) : (
        <Row>
          <Button
            label={t('sell.photos.openSettings')}
            onPress={() => Linking.openSettings().catch(showError)}
          />
        </Row>
      )}
    </Notice>
  );
}
