import { create } from 'zustand';
import type { Language } from '@/domain/language/languages';
import { languageEntry } from '@/domain/language/languageEntry';
import { createTranslate } from '@/locales/createTranslate';
import type { Translate } from '@/locales/types';
import { getServices } from '../core/services';

const MESSAGES = {
  en: async () => (await import('@/locales/en')).en,
  he: async () => (await import('@/locales/he')).he,
};

const useStore = create<{ language: Language; t: Translate; ready: boolean }>(() => ({
  language: 'en',
  t: (key) => key,
  ready: false,
}));

/** Resolves to true if the app must restart to change its layout direction. */
async function applyLanguage(language: Language): Promise<boolean> {
  const t = createTranslate(language, await MESSAGES[language]());
  const needsRestart = getServices().language.applyDirection(language);
  useStore.setState({ language, t, ready: true });
  return needsRestart;
}

export async function restoreLanguage(): Promise<void> {
  const { storage, language } = getServices();
  await applyLanguage((await storage.read(languageEntry)) ?? language.getDeviceLanguage());
}

export async function changeLanguage(language: Language): Promise<void> {
  const needsRestart = await applyLanguage(language);
  await getServices().storage.write(languageEntry, language);
  if (needsRestart) await getServices().language.restart();
}

export const useT = () => useStore((state) => state.t);
export const useLanguage = () => useStore((state) => state.language);
export const useLanguageReady = () => useStore((state) => state.ready);
export const useRightToLeft = () => useLanguage() === 'he';

/** Non-hook variant of `useT`. */
export const translate: Translate = (key, values) => useStore.getState().t(key, values);
