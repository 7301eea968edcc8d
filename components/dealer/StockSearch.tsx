import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { useFieldStyles } from '../ui/FieldLayout';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { StateCard } from '../ui/StateCard';

export function StockSearch({ value, onChange }: { value: string; onChange(text: string): void }) {
  const t = useT();
  const fieldStyles = useFieldStyles();
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Icon name="search-outline" color="muted" />
      <Input
        label={t('dealer.search')}
        placeholder={t('dealer.searchPlaceholder')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('dealer.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

export function NoStockMatches({ onClear }: { onClear(): void }) {
  const t = useT();
  return (
    <StateCard
      icon="search-outline"
      title={t('dealer.noMatchesTitle')}
      body={t('dealer.noMatchesBody')}
      action={{ label: t('dealer.clearSearch'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: space.ms, marginBottom: space.sm },
  input: { paddingHorizontal: space.sm },
});
