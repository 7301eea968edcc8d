import type { TextInputProps } from 'react-native';

/** On a phone, Return inserts a line break and a multiline input grows by itself. */
export const getComposerInputProps = (_onSend: () => void): TextInputProps => ({
  submitBehavior: 'newline',
});
