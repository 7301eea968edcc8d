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
    const rightToLeft = selected === 'he';
    if (Platform.OS === 'web') {
      document.documentElement.lang = selected;
      document.documentElement.dir = rightToLeft ? 'rtl' : 'ltr';
      return false;
    }
    I18nManager.allowRTL(rightToLeft);
    I18nManager.forceRTL(rightToLeft);
    return I18nManager.isRTL !== rightToLeft;
  },

  restart: () => reloadAppAsync('The layout direction changed'),
};
