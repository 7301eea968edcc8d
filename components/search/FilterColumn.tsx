import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';
import { useT } from '@/hooks/language/useLanguage';
import { Panel } from '../ui/Panel';
import { FilterGroups, type FilterGroupsProps } from './FilterGroups';

const COUNTS_DEBOUNCE_MS = 200;

/** Filters of the wide layout. `counts` is debounced so that a keystroke skips the groups. */
export function FilterColumn({ filters, counts, onChange }: FilterGroupsProps) {
  const t = useT();
  const debouncedCounts = useDebouncedValue(counts, COUNTS_DEBOUNCE_MS);
  return (
    <View role="region" aria-label={t('search.filters')} style={styles.column}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Panel style={styles.panel}>
          <FilterGroups filters={filters} counts={debouncedCounts} onChange={onChange} />
        </Panel>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 256 },
  panel: { paddingTop: space.xs, marginBottom: space.lg },
});
