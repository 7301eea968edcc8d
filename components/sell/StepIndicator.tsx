import { Fragment } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { WIZARD_STEPS } from '@/domain/sell/steps';
import { useT } from '@/hooks/language/useLanguage';
import type { WizardState } from '@/hooks/sell/useWizard';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

const CIRCLE_SIZE = 28;

export function StepIndicator({ wizard }: { wizard: WizardState }) {
  const t = useT();
  const styles = useStyles();
  const currentIndex = WIZARD_STEPS.indexOf(wizard.editor.draft.step);
  return (
    <Row role="tablist" gap="none" align="flex-start">
      {WIZARD_STEPS.map((step, index) => {
        const name = t(`sell.steps.${step}.name`);
        const isCurrent = index === currentIndex;
        const isComplete = index < currentIndex && wizard.steps.isStepValid(step);
        return (
          <Fragment key={step}>
            {index > 0 && <View style={[styles.line, index <= currentIndex && styles.complete]} />}
            <Tappable
              role="tab"
              aria-selected={isCurrent}
              label={t('sell.stepLabel', { number: index + 1, name })}
              onPress={() => wizard.goToStep(step)}
              style={styles.step}
            >
              <View
                style={[styles.circle, isCurrent && styles.current, isComplete && styles.complete]}
              >
                {isComplete ? (
                  <Icon name="checkmark" size={16} color="onMint" />
                ) : (
                  <Text variant="label" color={isCurrent ? 'onAccent' : 'secondary'}>
                    {index + 1}
                  </Text>
                )}
              </View>
              <Text
                variant={isCurrent ? 'tag' : 'caption'}
                color={isCurrent ? 'text' : 'secondary'}
              >
                {name}
              </Text>
            </Tappable>
          </Fragment>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { minWidth: 52, alignItems: 'center', gap: space.xs, paddingBottom: 6 },
  circle: {
    minWidth: CIRCLE_SIZE,
    minHeight: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.skeleton,
  },
  line: { flex: 1, height: 2, marginTop: CIRCLE_SIZE / 2 - 1, backgroundColor: colors.line },
  current: { backgroundColor: colors.accent },
  complete: { backgroundColor: colors.mint },
}));
