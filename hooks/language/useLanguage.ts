import { create } from 'zustand';
import type { Language } from '@/domain/language/languages';
import { languageEntry } from '@/domain/language/languageEntry';
import { createTranslate } from '@/locales/createTranslate';
import { initialMessages as englishMessages } from '@/locales/en/initial';
import { initialMessages as hebrewMessages } from '@/locales/he/initial';
import type { Translate } from '@/locales/types';
import { getServices } from '../core/services';

interface LanguageState {
  language: Language;
  translators: Record<Language, Translate>;
  isReady: boolean;
}

const useStore = create<LanguageState>(() => ({
  language: 'en',
  translators: {
    en: createTranslate('en', englishMessages),
    he: createTranslate('he', hebrewMessages),
  },
  isReady: false,
}));

const selectTranslate = ({ language, translators }: LanguageState) => translators[language];

/** Replaces the initial translators, which cover only the messages of the initial bundle. */
export function setTranslators(translators: LanguageState['translators']): void {
  useStore.setState({ translators });
}

/** Returns true if the app must restart to change its layout direction. */
function applyLanguage(language: Language): boolean {
  const needsRestart = getServices().language.applyDirection(language);
  useStore.setState({ language, isReady: true });
  return needsRestart;
}

export async function restoreLanguage(): Promise<void> {
  const { storage, language } = getServices();
  applyLanguage((await storage.read(languageEntry)) ?? language.getDeviceLanguage());
}

/** Changes nothing if `language` cannot be stored, because a restart would revert only the text. */
export async function changeLanguage(language: Language): Promise<void> {
  await getServices().storage.write(languageEntry, language);
  const needsRestart = applyLanguage(language);
  if (needsRestart) await getServices().language.restart();
}

export const useT = () => useStore(selectTranslate);
export const useLanguage = () => useStore((state) => state.language);
export const useLanguageReady = () => useStore((state) => state.isReady);
export const useRightToLeft = () => useLanguage() === 'he';

/** Non-hook variant of `useT`. */
export const translate: Translate = (key, values) =>
  selectTranslate(useStore.getState())(key, values);
