import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useKeyboardHeight = create(() => 0);

Keyboard.addListener('keyboardDidShow', (event) =>
  useKeyboardHeight.setState(event.endCoordinates.height),
);
Keyboard.addListener('keyboardDidHide', () => useKeyboardHeight.setState(0));
