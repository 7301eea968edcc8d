import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { useFieldStyles } from '../ui/FieldLayout';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';

export function ModelSearchField({
  value,
  onChangeText,
}: {
  value: string;
  onChangeText(text: string): void;
}) {
  const t = useT();
  const frame = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[frame.box, styles.box, isFocused && frame.focused]}>
      <Icon name="search-outline" color="secondary" />
      <Input
        label={t('pricing.index.search')}
        placeholder={t('pricing.index.search')}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('pricing.index.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingStart: space.md } });
