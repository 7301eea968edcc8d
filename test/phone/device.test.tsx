import { act, screen, userEvent } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { I18nManager, Linking, Platform, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { linkEmailEntry } from '@/domain/account/storageEntries';
import { useInForeground } from '@/hooks/core/useInForeground';
import { translate } from '@/hooks/language/useLanguage';
import { navigationRef } from '@/hooks/shell/navigation';
import { showSuccess } from '@/hooks/shell/useToast';
import { storage } from '@/services/device/storage';
import { CONVERSATION } from './fixtures/chat';
import { ACTIVE_LISTING, PROMOTED_LISTING } from './fixtures/listings';
import { BUYER, SELLER } from './fixtures/users';
import { FORM_SHEET_CASES } from './sheetCases';
import { KEYBOARD_HEIGHT, pressDialogButton, showKeyboard } from './support/device';
import { getAncestors, pressButton, queryAllByType } from './support/elements';
import { launchApp, setUpApp, TABLET_WINDOW } from './support/setUpApp';

const TOP_INSET = initialWindowMetrics.insets.top;

const findAncestorStyle = (element, property: string) =>
  getAncestors(element)
    .map(({ props }) => StyleSheet.flatten(props.style)?.[property])
    .find((value) => value !== undefined);

const selectLanguage = (name: string) => userEvent.press(screen.getByRole('radio', { name }));

setUpApp();

describe('language', () => {
  test('selecting Hebrew restarts the app in RTL', async () => {
    jest.spyOn(I18nManager, 'forceRTL');
    await launchApp({ path: 'account' });
    await selectLanguage('עברית');
    expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('the selected language overrides the device language after the restart', async () => {
    await launchApp({ path: 'account', language: 'he' });
    await selectLanguage('English');
    await screen.unmount();
    await launchApp({ language: 'he', isRTL: false });
    expect(screen.getByText('Mahog')).toBeOnTheScreen();
  });

  test.each([
    { language: 'he', isRTL: false, expected: 'rtl' },
    { language: 'en', isRTL: true, expected: 'ltr' },
  ])(
    '$language is $expected without a restart when isRTL is $isRTL',
    async ({ expected, ...device }) => {
      await launchApp(device);
      expect(findAncestorStyle(screen.getByTestId('home-feed'), 'direction')).toBe(expected);
      expect(reloadAppAsync).not.toHaveBeenCalled();
    },
  );

  // Native text swaps `left` and `right` in RTL, so `right` is always the end.
  test.each([
    { language: 'en', listing: PROMOTED_LISTING },
    { language: 'he', listing: ACTIVE_LISTING },
  ])(
    'in $language, a description in the other language aligns to the end',
    async ({ language, listing }) => {
      await launchApp({ path: `listing/${listing.id}`, language });
      expect(screen.getByText(listing.description)).toHaveStyle({ textAlign: 'right' });
    },
  );

  if (Platform.OS === 'android') {
    test('in Hebrew, a reference without letters starts with a left-to-right mark', async () => {
      await launchApp({ path: 'listing/promoted', language: 'he' });
      expect(screen.getByText(`\u200e${PROMOTED_LISTING.reference}`)).toBeOnTheScreen();
    });
  }
});

describe('links', () => {
  test('a link opens its screen while the app is running', async () => {
    await launchApp();
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;
    await act(async () => handleUrl({ url: 'mahog://listing/active' }));
    expect(screen.getByText(ACTIVE_LISTING.description)).toBeOnTheScreen();
  });

  test('Back from a linked screen opens Home', async () => {
    await launchApp({ path: 'listing/active' });
    await pressButton('common.back');
    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });

  test('a link on the Firebase domain signs in', async () => {
    const actionUrl = 'https://auth.mahog.test/__/auth/action?mode=signIn&oobCode=code';
    const url = `https://auth.mahog.test/__/auth/links?link=${encodeURIComponent(actionUrl)}`;
    await storage.write(linkEmailEntry, BUYER.email);
    const { account } = await launchApp({ url, user: null });
    expect(account.signInWithLink).toHaveBeenCalledWith(BUYER.email, url);
  });
});

describe('keyboard', () => {
  // Touches pass through the React ancestors of a `Modal`, including the screen's scroll view.
  test.each(FORM_SHEET_CASES)(
    'no scroll view captures taps in the $name sheet',
    async ({ path, user, openSheet }) => {
      await launchApp({ path, user });
      await openSheet();
      const [input] = queryAllByType('Modal')[0].queryAll(({ type }) => type === 'TextInput');
      const tapModes = getAncestors(input)
        .filter(({ type }) => type === 'RCTScrollView')
        .map(({ props }) => props.keyboardShouldPersistTaps);
      expect(new Set(tapModes)).toEqual(new Set(['handled']));
    },
  );

  test('the dock is hidden as soon as the keyboard opens', async () => {
    await launchApp();
    await showKeyboard();
    expect(screen.queryByLabelText(translate('common.nav.main'))).toBeNull();
  });

  test('a toast appears above the keyboard', async () => {
    await launchApp();
    await showKeyboard();
    await act(async () => showSuccess('Saved'));
    const bottomOffset = findAncestorStyle(screen.getByTestId('toast'), 'bottom');
    expect(bottomOffset).toBeGreaterThan(KEYBOARD_HEIGHT);
  });

  test('on a tablet, a dialog is centred above the keyboard', async () => {
    await launchApp({ path: 'listing/active', window: TABLET_WINDOW });
    await pressButton('offers.make');
    await showKeyboard();
    const input = screen.getByLabelText(translate('offers.amount'));
    expect(findAncestorStyle(input, 'marginBottom')).toBe(KEYBOARD_HEIGHT);
  });
});

test('a confirmation can follow a sheet', async () => {
  const { listings } = await launchApp({ path: 'listing/active', user: SELLER });
  await pressButton('listings.actions.more');
  await userEvent.press(screen.getByText(translate('listings.actions.delete')));
  await pressDialogButton(translate('common.delete'));
  expect(listings.runCommand).toHaveBeenCalledWith(ACTIVE_LISTING.id, 'delete');
});

test('a screen unsubscribes in the background', async () => {
  const { chat } = await launchApp({ path: 'inbox' });
  await act(async () => useInForeground.setState(false));
  const [{ value: unsubscribe }] = chat.watchInbox.mock.results;
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('chat rows stay attached outside the viewport', async () => {
  await launchApp({ path: `inbox/${CONVERSATION.id}` });
  expect(screen.getByTestId('message-list')).toHaveProp('removeClippedSubviews', false);
});

test("Home's status bar has a backdrop", async () => {
  await launchApp();
  expect(screen.getByTestId('status-bar-backdrop')).toHaveStyle({ height: TOP_INSET });
});

test('a listing scrolls below the status bar', async () => {
  await launchApp({ path: 'listing/active' });
  expect(findAncestorStyle(screen.getByTestId('listing-price'), 'marginTop')).toBe(TOP_INSET);
});
