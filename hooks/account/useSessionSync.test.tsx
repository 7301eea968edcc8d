import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { getRecentSearchesEntry } from '@/domain/search/recentSearches';
import { storage } from '@/services/device/storage';
import { registerServices } from '../core/services';
import { useSessionSync } from './useSessionSync';

async function startSignedOut() {
  const privacy = { deleteCachedExport: jest.fn() };
  const account = {
    watchSignIn(listener) {
      listener(null);
      return () => undefined;
    },
  };
  registerServices({ storage, loadLazyServices: async () => ({ account, privacy }) });
  await renderHook(useSessionSync);
  return { privacy };
}

test('sign-out deletes the cached data export', async () => {
  const { privacy } = await startSignedOut();
  await waitFor(() => expect(privacy.deleteCachedExport).toHaveBeenCalled());
});

test('sign-out deletes session data even if the last user was not stored', async () => {
  await storage.write(getRecentSearchesEntry('user1'), ['Submariner']);
  await startSignedOut();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});
