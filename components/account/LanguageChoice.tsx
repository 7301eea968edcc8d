import { Platform } from 'react-native';
import { type Language, LANGUAGES } from '@/domain/language/languages';
import { changeLanguage, useLanguage, useT } from '@/hooks/language/useLanguage';
import { showError } from '@/hooks/shell/useToast';
import { Chip } from '../ui/Chip';
import { FieldLayout } from '../ui/FieldLayout';
import { Row } from '../ui/Stack';

/** Native language names, which are never translated. */
const NAMES: Record<Language, string> = { he: 'עברית', en: 'English' };

export function LanguageChoice() {
  const t = useT();
  const current = useLanguage();
  return (
    <FieldLayout
      label={t('account.language')}
      hint={Platform.OS === 'web' ? undefined : t('account.restartsForLanguage')}
    >
      <Row role="radiogroup" aria-label={t('account.language')}>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            role="radio"
            label={NAMES[language]}
            selected={language === current}
            onPress={() => changeLanguage(language).catch(showError)}
          />
        ))}
      </Row>
    </FieldLayout>
  );
}
