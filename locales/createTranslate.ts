import { createInstance } from 'i18next';
import type { Language } from '@/domain/language/languages';
import type { Messages, Translate } from './types';

export function createTranslate(language: Language, messages: Partial<Messages>): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: messages } },
    initAsync: false,
    // The result is plain text. A caller that inserts it into HTML must escape it.
    interpolation: { escapeValue: false },
  });
  return (key, values = {}) =>
    i18n.t(key, {
      replace: values,
      count: typeof values.count === 'number' ? values.count : undefined,
    });
}
