import { act, screen, userEvent } from '@testing-library/react-native';
import { Alert, DeviceEventEmitter, Platform } from 'react-native';

export const KEYBOARD_HEIGHT = 336;

export const pressHardwareBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

/** Emits the first event that the platform sends when the keyboard opens. */
export function showKeyboard() {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: KEYBOARD_HEIGHT };
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Presses `label` in the system alert on iOS, and in the app's dialog on Android. */
export function pressDialogButton(label: string) {
  if (Platform.OS === 'android')
    return userEvent.press(screen.getByRole('button', { name: label }));
  const [, , buttons] = Alert.alert.mock.lastCall;
  return act(async () => buttons.find(({ text }) => text === label).onPress());
}
