import type { Language } from '@/domain/language/languages';
import { createTranslate } from './createTranslate';
import { en } from './en';
import { he } from './he';
import type { Translate } from './types';

/** Covers all messages. The app receives it with the lazy chunk. */
export const translators: Record<Language, Translate> = {
  en: createTranslate('en', en),
  he: createTranslate('he', he),
};
