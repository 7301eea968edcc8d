import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { BackHandler, Linking, Platform } from 'react-native';
import { createDraft } from '@/domain/sell/draft';
import { EMPTY_FORM } from '@/domain/sell/listingForm';
import { getDraftDirectory, getDraftEntry, getLastCityEntry } from '@/domain/sell/storageEntries';
import { registerServices } from '@/hooks/core/services';
import { openNewDraft } from '@/hooks/sell/draftStorage';
import { useConfirm } from '@/hooks/shell/useConfirm';
import { storage } from '@/services/device/storage';
import { photoLibrary } from '@/services/photos/photoLibrary';
import { WizardLoader } from './WizardLoader';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('@/hooks/language/useLanguage', () => {
  const { createTranslate } = jest.requireActual('@/locales/createTranslate');
  const translate = createTranslate('en', jest.requireActual('@/locales/en').en);
  return { ...jest.requireActual('@/hooks/language/useLanguage'), useT: () => translate };
});

const USER = { id: 'seller', city: null };
const DRAFT_ENTRY = getDraftEntry(getDraftDirectory(USER.id, null));
const Stack = createNativeStackNavigator();

const media = { resolveUrl: (url) => url };
const photos = {
  library: photoLibrary,
  local: { readUri: async (path) => `file:///${path}`, deleteDirectory: async () => {} },
  importPhoto: async () => {},
  uploadPhoto: async () => 'stored-url',
};

const storeDraft = (changes) =>
  storage.write(DRAFT_ENTRY, { ...createDraft('id', EMPTY_FORM), ...changes });

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function renderWizard(adapters = { media }) {
  registerServices({ adapters, storage, loadLazyServices: async () => ({ photos }) });
  return render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Sell">{() => <WizardLoader user={USER} edited={null} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

beforeEach(() => AsyncStorage.clear());

test('without a media adapter, photo upload is reported as unavailable', async () => {
  await renderWizard({});
  expect(await screen.findByText('Photo upload is unavailable')).toBeOnTheScreen();
});

test('a denied library permission offers to open Settings', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderWizard();
  await pressButton('Add photos');
  await pressButton('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a selection is recovered after the app was killed behind the picker', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///dial.jpg' }] });
  await renderWizard();
  await pressButton('Add photos');

  await screen.unmount();
  await renderWizard();

  expect(await screen.findByText('1 of 10 photos')).toBeOnTheScreen();
});

test('a failure to store the draft is reported', async () => {
  await storeDraft({ step: 'watch' });
  await renderWizard();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await fireEvent.changeText(await screen.findByLabelText('Model'), 'Tank');
  expect(await screen.findByText("Your draft isn't saved")).toBeOnTheScreen();
});

test('discarding deletes the stored draft', async () => {
  await storeDraft({ form: { ...EMPTY_FORM, model: 'Tank' } });
  await renderWizard();
  await pressButton('Discard draft');
  await act(async () => useConfirm.getState().pending.respond(true));
  expect(await storage.read(DRAFT_ENTRY)).toBeNull();
});

test("without a profile city, a new draft uses the last listing's city", async () => {
  await storage.write(getLastCityEntry(USER.id), 'haifa');
  registerServices({ storage });
  expect((await openNewDraft(USER)).draft.form.city).toBe('haifa');
});

if (Platform.OS === 'android') {
  test('the hardware Back button opens the previous step', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await storeDraft({ step: 'watch' });
    await renderWizard();
    await screen.findByText('Which watch is it?');
    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getByText('Show the watch')).toBeOnTheScreen();
  });
}
