import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager, Platform } from 'react-native';
import type { Language } from '@/domain/language/languages';
import './pluralRules';

/** Older Android versions call Hebrew `iw`. */
const HEBREW_CODES = ['he', 'iw'];

export const language = {
  getDeviceLanguage: (): Language =>
    HEBREW_CODES.includes(getLocales()[0].languageCode ?? '') ? 'he' : 'en',

  /** Sets the platform's layout direction. Returns true if a restart is required. */
  applyDirection(selected: Language): boolean {
    const isRtlLanguage = selected === 'he';
    if (Platform.OS === 'web') {
      document.documentElement.lang = selected;
      document.documentElement.dir = isRtlLanguage ? 'rtl' : 'ltr';
      return false;
    }
    I18nManager.allowRTL(isRtlLanguage);
    I18nManager.forceRTL(isRtlLanguage);
    return I18nManager.isRTL !== isRtlLanguage;
  },

  restart: () => reloadAppAsync('The layout direction changed'),
};
