import type { StorageEntry } from '../storage/StorageEntry';
import { type Language, LANGUAGES } from './languages';

/** The language selected in Settings. Overrides the device language. */
export const languageEntry: StorageEntry<Language> = {
  key: 'language',
  version: 1,
  parse: (stored) => LANGUAGES.find((language) => language === stored) ?? null,
};
