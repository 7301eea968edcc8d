import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { useFieldStyles } from './FieldLayout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

/** Search input that filters the list below it. */
export function FilterField({ label, placeholder = label, value, onChangeText, style }: Props) {
  const t = useT();
  const fieldStyles = useFieldStyles();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, hasFocus && fieldStyles.focused, style]}>
      <Icon name="search" color="muted" />
      <Input
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: space.ms },
  input: { paddingHorizontal: space.sm },
});
