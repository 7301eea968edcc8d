import type { TextInputProps } from 'react-native';

/** In a browser, Enter sends, Shift+Enter inserts a line break, and CSS sizes the input. */
export const getComposerInputProps = (onSend: () => void): TextInputProps => ({
  numberOfLines: 1,
  style: { fieldSizing: 'content' } as TextInputProps['style'],
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  },
});
