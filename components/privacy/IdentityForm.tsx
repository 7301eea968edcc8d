import { STEP_FIELDS } from '@/domain/account/welcomeForm';
import { leftToRight } from '@/domain/language/bidi';
import { useT } from '@/hooks/language/useLanguage';
import type { IdentityCheck, IdentityStep } from '@/hooks/privacy/useIdentityCheck';
import { getSupportEmail } from '@/hooks/settings/appInfo';
import { PasswordField } from '../account/PasswordField';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { FieldLayout } from '../ui/FieldLayout';
import { Heading } from '../ui/Heading';
import { ErrorNotice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface Props {
  step: IdentityStep;
  identityCheck: IdentityCheck;
}

export function IdentityForm({ step, identityCheck }: Props) {
  const { form, currentEmail, busy, error, getFieldError, updateForm, goToStep, submit } =
    identityCheck;
  const t = useT();
  const fields = STEP_FIELDS[step];

  function getFieldProps(field: 'email' | 'password' | 'link') {
    const fieldError = getFieldError(field);
    return {
      testID: field,
      value: form[field],
      error: fieldError && t(fieldError.code, fieldError.values),
      leftToRight: true,
      autoCapitalize: 'none',
      autoCorrect: false,
      onChangeText: (text: string) => updateForm({ [field]: text }),
      onSubmitEditing: submit,
    } as const;
  }

  const emailField = currentEmail ? (
    <FieldLayout label={t('account.email')}>
      <Text direction="ltr">{currentEmail}</Text>
    </FieldLayout>
  ) : (
    <Field
      {...getFieldProps('email')}
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
    />
  );

  return (
    <>
      <Heading
        title={t('privacy.verify.title')}
        lead={t(`privacy.verify.${step}.lead`, { email: leftToRight(form.email) })}
      />
      <Panel>
        {fields.includes('email') && emailField}
        {fields.includes('password') && <PasswordField {...getFieldProps('password')} />}
        {fields.includes('link') && (
          <Field {...getFieldProps('link')} label={t('account.pastedLink')} inputMode="url" />
        )}
        <ErrorNotice error={error} />
        <Button large label={t(`privacy.verify.${step}.submit`)} busy={busy} onPress={submit} />
        {step === 'link' ? (
          <Button
            variant="text"
            label={t('privacy.verify.toPassword')}
            onPress={() => goToStep('signIn')}
          />
        ) : (
          <Button
            variant="text"
            label={t(step === 'signIn' ? 'privacy.verify.toLink' : 'privacy.verify.toNewLink')}
            onPress={() => goToStep('link')}
          />
        )}
      </Panel>
      <Text selectable variant="small" color="secondary">
        {t('privacy.verify.support', { email: leftToRight(getSupportEmail()) })}
      </Text>
    </>
  );
}
