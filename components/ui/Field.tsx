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
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          error ? fieldStyles.invalid : null,
          isFocused && fieldStyles.focused,
        ]}
      >
        {start}
        <Input
          {...input}
          label={label}
          // iOS moves a multiline input above the keyboard only if the input does not scroll.
          scrollEnabled={!input.multiline}
          aria-invalid={Boolean(error)}
          style={[input.multiline && styles.multiline, input.style]}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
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
