import { screen, userEvent } from '@testing-library/react-native';
import { pushPermissionEntry } from '@/domain/alerts/storageEntries';
import { storage } from '@/services/device/storage';
import { launchApp, setUpApp } from './support/setUpApp';

const DENIED_PUSH_ADAPTER = {
  register: async () => null,
  unregister: jest.fn(),
  listen: () => () => undefined,
};

/** Returns the account's stored settings, which `updateSettings` changes. */
async function launchSettings({ hasEarlierGrant }) {
  const storedSettings = { pushToken: 'storedToken' };
  const { account } = await launchApp({
    path: 'settings',
    adapters: { push: DENIED_PUSH_ADAPTER },
  });
  account.updateSettings = async (_userId, changes) => Object.assign(storedSettings, changes);
  account.signOut = jest.fn();
  await storage.write(pushPermissionEntry, hasEarlierGrant);
  return storedSettings;
}

setUpApp();

describe.each([
  ['denying the permission', 'Turn on notifications'],
  ['signing out', 'Sign out'],
])('%s', (_description, buttonLabel) => {
  test("keeps another device's token", async () => {
    const storedSettings = await launchSettings({ hasEarlierGrant: false });
    await userEvent.press(screen.getByText(buttonLabel));
    expect(storedSettings.pushToken).toBe('storedToken');
  });

  test("removes this device's token", async () => {
    const storedSettings = await launchSettings({ hasEarlierGrant: true });
    await userEvent.press(screen.getByText(buttonLabel));
    expect(storedSettings.pushToken).toBeNull();
  });
});

test('signing out unregisters the device', async () => {
  DENIED_PUSH_ADAPTER.unregister.mockClear();
  await launchSettings({ hasEarlierGrant: true });
  await userEvent.press(screen.getByText('Sign out'));
  expect(DENIED_PUSH_ADAPTER.unregister).toHaveBeenCalledTimes(1);
});
