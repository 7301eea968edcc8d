import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Alert, Dimensions, I18nManager, Linking } from 'react-native';
import { createApp } from '@/app/createApp';
// Loaded here so that transforming it does not count against the first test's timeout.
import '@/app/lazyChunk';
import { useSession } from '@/hooks/account/useSession';
import { useInForeground } from '@/hooks/core/useInForeground';
import { useConfirm } from '@/hooks/shell/useConfirm';
import { useToast } from '@/hooks/shell/useToast';
import { useKeyboardHeight } from '@/hooks/theme/useKeyboardHeight';
import { createLazyServices } from '@/services/createLazyServices';
import { SNAPSHOT_JSON } from '../fixtures/listings';
import { NOW } from '../fixtures/time';
import { BUYER } from '../fixtures/users';
import { createFakeServices } from './createFakeServices';
import { emitLayout } from './elements';

jest.mock('@/services/createLazyServices', () => ({ createLazyServices: jest.fn() }));

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1024, height: 1366, scale: 2, fontScale: 1 };

const CONFIG = {
  firebase: { projectId: 'demo-mahog', apiKey: 'demo', authDomain: 'auth.mahog.test' },
  functionsUrl: 'https://functions.mahog.test',
  webUrl: 'https://mahog.test',
  supportEmail: 'support@mahog.test',
};

/** Resets the device before each test, and fails a test that calls `console.error`. */
export function setUpApp() {
  let consoleError;

  beforeEach(async () => {
    jest.clearAllMocks();
    jest.setSystemTime(NOW);
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    // Libraries trigger a Reanimated warning about dependency arrays on every render.
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(Alert, 'alert').mockImplementation();
    globalThis.fetch = async () => ({ ok: true, text: async () => SNAPSHOT_JSON });
    await AsyncStorage.clear();
    for (const store of [useSession, useConfirm, useToast, useKeyboardHeight, useInForeground])
      store.setState(store.getInitialState(), true);
  });

  // React logs each error that an error boundary catches, and `toAppError` each unexpected one.
  afterEach(() => expect(consoleError.mock.calls).toEqual([]));
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Starts the real root component from the link `url`, and returns the fake services. */
export async function launchApp({
  path = '',
  url = `mahog://${path}`,
  user = BUYER,
  language = 'en',
  isRTL = language === 'he',
  window = PHONE_WINDOW,
  adapters = { media: { resolveUrl: (photoUrl) => photoUrl }, billing: {} },
} = {}) {
  const services = createFakeServices(user);
  createLazyServices.mockReturnValue(services);
  getLocales.mockReturnValue([{ languageCode: language }]);
  Linking.getInitialURL.mockResolvedValue(url);
  useLinkingURL.mockReturnValue(url);
  I18nManager.isRTL = isRTL;
  Dimensions.set({ window, screen: window });

  const App = createApp({ config: CONFIG, adapters: () => adapters });
  await advanceTime(0);
  await render(<App />);
  // Home requests the lazy chunk after 200 ms.
  await advanceTime(200);
  await emitLayout();
  return services;
}
