import type { Language } from '@/domain/language/languages';
import { createTranslate } from './createTranslate';
import { en } from './en';
import { he } from './he';
import type { Translate } from './types';

/** Both languages at once, for the server. The app loads only the one in use. */
export const translators: Record<Language, Translate> = {
  en: createTranslate('en', en),
  he: createTranslate('he', he),
};
