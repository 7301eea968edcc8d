import type { AppError } from '@/domain/errors/AppError';
import { countCharacters } from '@/domain/moderation/validation';
import { useT } from '@/hooks/language/useLanguage';
import { Field } from '../ui/Field';

interface Props {
  label: string;
  value: string;
  maxCharacterCount: number;
  error: AppError | null;
  onChangeText(text: string): void;
}

/** Multiline field with a character counter. */
export function CountedField({ maxCharacterCount, error, ...field }: Props) {
  const t = useT();
  const length = countCharacters(field.value);
  return (
    <Field
      {...field}
      multiline
      hint={t('common.characterCount', { length, max: maxCharacterCount })}
      error={error && t(error.code, error.values)}
    />
  );
}
