import { useState } from 'react';
import { useT } from '@/hooks/language/useLanguage';
import { Field, type FieldProps } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

export function PasswordField(props: Omit<FieldProps, 'label'>) {
  const t = useT();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field
      testID="password"
      label={t('account.password')}
      autoComplete="current-password"
      {...props}
      leftToRight
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      end={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="secondary"
          label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
