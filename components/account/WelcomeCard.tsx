import { frosted } from '@/constants/effects';
import { maxWidth, radius, space } from '@/constants/metrics';
import { leftToRight } from '@/domain/language/bidi';
import type { WelcomeState } from '@/hooks/account/useWelcome';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Row, Stack } from '../ui/Stack';
import { WelcomeFields } from './WelcomeFields';

export function WelcomeCard(welcome: WelcomeState) {
  const { step, form, busy, error, supportEmail, submit, goToStep } = welcome;
  const t = useT();
  const styles = useStyles();
  return (
    <Stack style={[styles.card, frosted]}>
      <Heading
        title={t(`account.steps.${step}.title`)}
        lead={t(`account.steps.${step}.lead`, { email: leftToRight(form.email) })}
      />
      <WelcomeFields {...welcome} />
      <ErrorNotice error={error} />
      {error?.code === 'common.errors.suspended' && (
        <Notice message={t('account.support', { email: leftToRight(supportEmail) })} />
      )}
      <Button
        large
        variant="accent"
        label={t(`account.steps.${step}.submit`)}
        busy={busy}
        onPress={submit}
      />
      {step === 'signIn' && (
        <Stack gap="sm">
          <Button
            variant="outlined"
            label={t('account.toSignUp')}
            onPress={() => goToStep('signUp')}
          />
          <Row wrap gap="none" justify="space-around">
            <Button variant="text" label={t('account.toLink')} onPress={() => goToStep('link')} />
            <Button variant="text" label={t('account.toReset')} onPress={() => goToStep('reset')} />
          </Row>
        </Stack>
      )}
      {!['signIn', 'resetSent', 'name'].includes(step) && (
        <Button variant="text" label={t('account.toSignIn')} onPress={() => goToStep('signIn')} />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '100%',
    maxWidth: maxWidth.dialog,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.frostedPanel,
  },
}));
