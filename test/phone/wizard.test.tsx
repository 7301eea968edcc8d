import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { Keyboard, Linking, Platform } from 'react-native';
import { AppError } from '@/domain/errors/AppError';
import { createDraft } from '@/domain/sell/draft';
import { EMPTY_FORM } from '@/domain/sell/listingForm';
import { getDraftDirectory, getDraftEntry, getLastCityEntry } from '@/domain/sell/storageEntries';
import { translate } from '@/hooks/language/useLanguage';
import { openNewDraft } from '@/hooks/sell/draftStorage';
import { navigationRef } from '@/hooks/shell/navigation';
import { storage } from '@/services/device/storage';
import { SELLER } from './fixtures/users';
import { pressDialogButton, pressHardwareBack } from './support/device';
import { pressButton, queryAllByType } from './support/elements';
import { launchApp, setUpApp } from './support/setUpApp';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const DRAFT_ENTRY = getDraftEntry(getDraftDirectory(SELLER.id, null));

const STORAGE_ERROR = new AppError('common.errors.storageFull');

const storeDraft = (changes) =>
  storage.write(DRAFT_ENTRY, { ...createDraft('id', EMPTY_FORM), ...changes });

const launchWizard = (options?) => launchApp({ path: 'sell', user: SELLER, ...options });

const failNextWrite = () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

function mockCameraPermission(permission) {
  const readPermission = async () => permission;
  useCameraPermissions.mockReturnValue([permission, readPermission, readPermission]);
}

setUpApp();

test('without a media adapter, photo upload is reported as unavailable', async () => {
  await launchWizard({ adapters: {} });
  expect(screen.getByText('Photo upload is unavailable')).toBeOnTheScreen();
});

test.each(['library', 'camera'])('a denied %s permission offers Settings', async (source) => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  mockCameraPermission({ granted: false });
  Linking.openSettings.mockResolvedValue();
  await launchWizard();
  await pressButton(`sell.photos.${source}`);
  await pressButton('sell.photos.openSettings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a granted camera permission shows the shutter', async () => {
  mockCameraPermission({ granted: true });
  await launchWizard();
  await pressButton('sell.photos.camera');
  expect(screen.getByLabelText(translate('sell.photos.shutter'))).toBeOnTheScreen();
});

test('a selection is recovered after the app was killed behind the picker', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///dial.jpg' }] });
  await launchWizard();
  await pressButton('sell.photos.library');

  await screen.unmount();
  await launchWizard();

  expect(screen.getByText('1 of 10 photos')).toBeOnTheScreen();
});

test('a failure to store the draft is reported', async () => {
  await storeDraft({ step: 'watch' });
  await launchWizard();
  failNextWrite();
  await fireEvent.changeText(screen.getByLabelText('Model'), 'Tank');
  expect(screen.getByText("Your draft isn't saved")).toBeOnTheScreen();
});

test('saving an edit whose draft could not be stored closes the wizard', async () => {
  await launchWizard({ path: 'listing/active/edit' });
  await pressButton('common.continue');
  const writeSpy = jest.spyOn(storage, 'write').mockRejectedValue(STORAGE_ERROR);
  await fireEvent.changeText(screen.getByLabelText('Year'), '2020');
  await pressButton('sell.saveChanges');
  writeSpy.mockRestore();
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('discarding deletes the stored draft', async () => {
  await storeDraft({ form: { ...EMPTY_FORM, model: 'Tank' } });
  await launchWizard();
  await pressButton('sell.draft.discard');
  await pressDialogButton(translate('sell.draft.discardConfirm'));
  expect(await storage.read(DRAFT_ENTRY)).toBeNull();
});

test("without a profile city, a new draft uses the last listing's city", async () => {
  await storage.write(getLastCityEntry(SELLER.id), 'eilat');
  await launchApp();
  expect((await openNewDraft({ ...SELLER, city: null })).draft.form.city).toBe('eilat');
});

test('the description does not scroll, so that iOS keeps it above the keyboard', async () => {
  await storeDraft({ step: 'price' });
  await launchWizard();
  const input = screen.getByLabelText(translate('sell.fields.description'));
  expect(input).toHaveProp('scrollEnabled', false);
});

if (Platform.OS === 'ios') {
  describe('the picker wheel', () => {
    beforeEach(async () => {
      jest.spyOn(Keyboard, 'dismiss');
      await storeDraft({ step: 'watch' });
      await launchWizard();
      await userEvent.press(screen.getByRole('button', { name: /^Brand, / }));
    });

    test('dismisses the keyboard', () => {
      expect(Keyboard.dismiss).toHaveBeenCalled();
    });

    test('sets the value of its field', async () => {
      const [wheel] = queryAllByType('RNCPicker');
      await fireEvent(wheel, 'change', { nativeEvent: { newValue: 'Rolex', newIndex: 1 } });
      await pressButton('common.done');
      expect(screen.getByRole('button', { name: 'Brand, Rolex' })).toBeOnTheScreen();
    });
  });
}

if (Platform.OS === 'android') {
  test('the picker is visible to TalkBack, with its label and value', async () => {
    await storeDraft({ step: 'watch', form: { ...EMPTY_FORM, brand: 'Rolex' } });
    await launchWizard();
    expect(screen.getByLabelText('Brand, Rolex')).toBeVisible();
  });

  test('Back opens the previous step', async () => {
    await storeDraft({ step: 'watch' });
    await launchWizard();
    await pressHardwareBack();
    expect(screen.getByText('Show the watch')).toBeOnTheScreen();
  });

  test('Back asks before closing a draft that could not be stored', async () => {
    await storeDraft({ step: 'watch', form: { ...EMPTY_FORM, model: 'Tank' } });
    await launchWizard();
    failNextWrite();
    await pressHardwareBack();
    await pressHardwareBack();
    expect(screen.getByText(translate('sell.draft.closeAnyway'))).toBeOnTheScreen();
  });

  test('Back on the first step closes the wizard', async () => {
    await launchWizard();
    await pressHardwareBack();
    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });
}
