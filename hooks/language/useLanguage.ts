import { create } from 'zustand';
import { AppError } from '@/domain/errors/AppError';
import type { Language } from '@/domain/language/languages';
import { languageEntry } from '@/domain/language/languageEntry';
import { createTranslate } from '@/locales/createTranslate';
import type { Translate } from '@/locales/types';
import { getServices } from '../core/services';

const MESSAGES = {
  en: async () => (await import('@/locales/en')).en,
  he: async () => (await import('@/locales/he')).he,
};

interface LanguageState {
  language: Language;
  t: Translate;
  status: 'loading' | 'failed' | 'ready';
}

const useStore = create<LanguageState>(() => ({
  language: 'en',
  t: (key) => key,
  status: 'loading',
}));

/** Resolves to null on failure. On web, the messages of `language` are a separate download. */
const loadTranslate = (language: Language): Promise<Translate | null> =>
  MESSAGES[language]().then(
    (messages) => createTranslate(language, messages),
    () => null,
  );

export async function restoreLanguage(): Promise<void> {
  const services = getServices();
  const language =
    (await services.storage.read(languageEntry)) ?? services.language.getDeviceLanguage();
  const t = await loadTranslate(language);
  services.language.applyDirection(language);
  useStore.setState(t ? { language, t, status: 'ready' } : { language, status: 'failed' });
}

/** Changes nothing if the messages of `language` cannot be loaded or the choice cannot be stored. */
export async function changeLanguage(language: Language): Promise<void> {
  const services = getServices();
  const t = await loadTranslate(language);
  if (!t) throw new AppError('common.errors.unreachable');
  await services.storage.write(languageEntry, language);
  const needsRestart = services.language.applyDirection(language);
  useStore.setState({ language, t, status: 'ready' });
  if (needsRestart) await services.language.restart();
}

export const useT = () => useStore((state) => state.t);
export const useLanguage = () => useStore((state) => state.language);
export const useLanguageStatus = () => useStore((state) => state.status);
export const useRightToLeft = () => useLanguage() === 'he';

/** Non-hook variant of `useT`. */
export const translate: Translate = (key, values) => useStore.getState().t(key, values);
