import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { goBack } from '@/hooks/shell/navigation';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { useLayout } from '@/hooks/theme/useLayout';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface TopBarProps {
  title: string;
  /** Pass false on tab screens. */
  back?: boolean;
  actions?: ReactNode;
}

export function TopBar({ title, back = true, actions }: TopBarProps) {
  const t = useT();
  const { wide } = useLayout();
  const marginTop = useSafeAreaInsets().top + (wide ? space.lg : space.ms);
  usePageTitle(title);
  return (
    <Row gap="xs" style={[styles.bar, { marginTop }]}>
      {back && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={goBack}
          style={styles.back}
        />
      )}
      <Text
        role="heading"
        variant={back && !wide ? 'title' : 'section'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET, marginBottom: space.sm },
  back: { marginStart: -space.ms },
  title: { flex: 1 },
});
