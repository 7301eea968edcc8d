import { memo } from 'react';
import { ScrollView } from 'react-native';
import { NO_FILTERS } from '@/domain/search/criteria';
import { useT } from '@/hooks/language/useLanguage';
import { useCriteriaLabels } from '@/hooks/search/useCriteriaLabels';
import { useLayout } from '@/hooks/theme/useLayout';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Stack';
import type { FilterGroupsProps } from './FilterGroups';

/** One removable chip per active filter. The row scrolls on phones and wraps when wide. */
export const FilterChips = memo(function FilterChips({
  filters,
  onChange,
}: Omit<FilterGroupsProps, 'counts'>) {
  const t = useT();
  const { wide } = useLayout();
  const getLabels = useCriteriaLabels();
  const chips = getLabels({ filters }).map(({ key, label, removal }) => (
    <Chip
      key={key}
      label={label}
      accessibilityLabel={t('search.removeFilter', { label })}
      endIcon="close"
      onPress={() => onChange(removal)}
    />
  ));

  if (chips.length === 0) return null;
  return (
    <Row wrap={wide}>
      {wide ? (
        chips
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row>{chips}</Row>
        </ScrollView>
      )}
      <Button variant="text" label={t('search.clearAll')} onPress={() => onChange(NO_FILTERS)} />
    </Row>
  );
});
