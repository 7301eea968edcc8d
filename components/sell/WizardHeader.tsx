import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import type { WizardState } from '@/hooks/sell/useWizard';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useKeyboardHeight } from '@/hooks/theme/useKeyboardHeight';
import { Column } from '../layout/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { StepIndicator } from './StepIndicator';

export function WizardHeader({ wizard }: { wizard: WizardState }) {
  const t = useT();
  const styles = useStyles();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const title = t(wizard.isEdit ? 'sell.editTitle' : 'sell.title');
  usePageTitle(title);
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Column width="form" gap="none" style={styles.content}>
        <Row style={styles.titleRow}>
          <IconButton icon="close" label={t('common.close')} onPress={wizard.closeWizard} />
          <Text role="heading" variant="strong" align="center" style={styles.title}>
            {title}
          </Text>
          <View style={styles.discard}>
            {wizard.canDiscard && (
              <IconButton
                icon="trash-outline"
                color="secondary"
                label={t('sell.draft.discard')}
                onPress={wizard.discardDraft}
              />
            )}
          </View>
        </Row>
        {!isKeyboardOpen && <StepIndicator wizard={wizard} />}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.panel },
  content: { paddingVertical: space.xs },
  titleRow: { marginHorizontal: -space.sm },
  title: { flex: 1 },
  discard: { width: TOUCH_TARGET },
}));
