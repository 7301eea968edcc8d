import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import { Input, type InputProps } from './Input';
import { FieldLayout, type FieldLayoutProps, useFieldStyles } from './FieldLayout';

export interface FieldProps extends InputProps, FieldLayoutProps {
  start?: ReactNode;
  end?: ReactNode;
}

export function Field({ label, hint, error, start, end, ...input }: FieldProps) {
  const frame = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <View style={[frame.box, error ? frame.invalid : null, focused && frame.focused]}>
        {start}
        <Input
          {...input}
          label={label}
          // iOS moves a multiline input above the keyboard only if the input does not scroll.
          scrollEnabled={!input.multiline}
          aria-invalid={Boolean(error)}
          style={[input.multiline && styles.multiline, input.style]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {end}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, paddingVertical: space.ms, textAlignVertical: 'top' },
});
