import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/domain/language/languages';
import type { Messages, Translate } from './types';

function initializeI18n(language: Language, messages: Partial<Messages>) {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: messages } },
    initAsync: false,
    // The result is plain text. A caller that inserts it into HTML must escape it.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Initializes i18next on the first call, so an unused language costs nothing at launch. */
export function createTranslate(language: Language, messages: Partial<Messages>): Translate {
  let instance: i18n | undefined;
  return (key, values = {}) => {
    instance ??= initializeI18n(language, messages);
    return instance.t(key, {
      replace: values,
      count: typeof values.count === 'number' ? values.count : undefined,
    });
  };
}
