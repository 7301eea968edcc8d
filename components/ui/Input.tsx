import { type ComponentRef, createContext, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { INPUT_FONT_SIZE } from '@/constants/typography';
import { useRightToLeft } from '@/hooks/language/useLanguage';
import { createThemedStyles, useColors } from '@/hooks/theme/useColors';

/** On native, `Sheet` provides `BottomSheetTextInput` so that it can avoid the keyboard. */
export const InputComponentContext = createContext({ InputComponent: TextInput });

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  label: string;
  /** For emails, references and numbers. */
  leftToRight?: boolean;
  ref?: Ref<InputHandle>;
}

/** Text input without a border or a visible label. Forms use `Field`. */
export function Input({ label, leftToRight, style, ...props }: InputProps) {
  const { InputComponent } = use(InputComponentContext);
  const styles = useStyles();
  const colors = useColors();
  const textAlign = useRightToLeft() ? 'right' : 'left';
  return (
    <InputComponent
      aria-label={label}
      placeholderTextColor={colors.muted}
      {...props}
      style={[styles.input, { textAlign }, leftToRight && styles.leftToRight, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    fontSize: INPUT_FONT_SIZE,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  leftToRight: { writingDirection: 'ltr' },
}));
