import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

export const useKeyboardHeight = create(() => 0);

// The events that `KeyboardAvoidingView` uses, so that both change the layout in the same frame.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

Keyboard.addListener(SHOW_EVENT, (event) =>
  useKeyboardHeight.setState(event.endCoordinates.height),
);
Keyboard.addListener(HIDE_EVENT, () => useKeyboardHeight.setState(0));
