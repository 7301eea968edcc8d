import { PASSWORD_LENGTH } from '@/domain/account/credentials';
import { STEP_FIELDS, type WelcomeField } from '@/domain/account/welcomeForm';
import type { WelcomeState } from '@/hooks/account/useWelcome';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Field } from '../ui/Field';
import { FieldError } from '../ui/FieldLayout';
import { Row, Stack } from '../ui/Stack';
import { PasswordField } from './PasswordField';

const CREDENTIAL_INPUT_PROPS = {
  leftToRight: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function WelcomeFields({ step, form, updateForm, getFieldError, submit }: WelcomeState) {
  const t = useT();
  const hasField = (field: WelcomeField) => STEP_FIELDS[step].includes(field);
  const getErrorMessage = (field: WelcomeField) => {
    const error = getFieldError(field);
    return error && t(error.code, error.values);
  };
  const getFieldProps = (field: Exclude<WelcomeField, 'terms'>) => ({
    testID: field,
    value: form[field],
    error: getErrorMessage(field),
    onChangeText: (text: string) => updateForm({ [field]: text }),
    onSubmitEditing: submit,
  });

  return (
    <>
      {hasField('name') && (
        <Field
          {...getFieldProps('name')}
          label={t('account.displayName')}
          autoComplete="nickname"
        />
      )}
      {hasField('email') && (
        <Field
          {...getFieldProps('email')}
          {...CREDENTIAL_INPUT_PROPS}
          label={t('account.email')}
          inputMode="email"
          autoComplete="email"
        />
      )}
      {hasField('password') && (
        <PasswordField
          {...getFieldProps('password')}
          {...(step === 'signUp' && {
            autoComplete: 'new-password',
            hint: t('account.passwordHint', PASSWORD_LENGTH),
          })}
        />
      )}
      {hasField('link') && (
        <Field
          {...getFieldProps('link')}
          {...CREDENTIAL_INPUT_PROPS}
          label={t('account.pastedLink')}
          inputMode="url"
        />
      )}
      {hasField('terms') && (
        <Stack gap="none">
          <Choice
            role="checkbox"
            label={t('account.acceptTerms')}
            checked={form.terms}
            onPress={() => updateForm({ terms: !form.terms })}
          />
          <FieldError message={getErrorMessage('terms')} />
          <Row wrap justify="center">
            <Button variant="text" label={t('account.terms')} onPress={() => openScreen('Terms')} />
            <Button
              variant="text"
              label={t('account.privacy')}
              onPress={() => openScreen('Privacy')}
            />
          </Row>
        </Stack>
      )}
    </>
  );
}
