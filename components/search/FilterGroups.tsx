import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONDITIONS } from '@/domain/listings/types';
import { cityName } from '@/domain/places/cities';
import type { SearchFilters } from '@/domain/search/criteria';
import { buildFilterOptions } from '@/domain/search/filterOptions';
import type { FilterCounts } from '@/domain/search/searchCatalogue';
import { brandName } from '@/domain/watches/brands';
import { useLanguage, useT } from '@/hooks/language/useLanguage';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FilterCheckbox } from './FilterCheckbox';
import { OptionList } from './OptionList';
import { RangeFilter } from './RangeFilter';

function FilterSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

export interface FilterGroupsProps {
  filters: SearchFilters;
  counts: FilterCounts;
  onChange(changes: Partial<SearchFilters>): void;
}

export const FilterGroups = memo(function FilterGroups({
  filters,
  counts,
  onChange,
}: FilterGroupsProps) {
  const t = useT();
  const language = useLanguage();
  return (
    <Stack gap="sm">
      <FilterSection title={t('search.groups.price')}>
        <RangeFilter group="price" filters={filters} onChange={onChange} />
      </FilterSection>
      <FilterSection title={t('search.groups.year')}>
        <RangeFilter group="year" filters={filters} onChange={onChange} />
      </FilterSection>
      <FilterSection title={t('search.groups.brands')}>
        <OptionList
          options={buildFilterOptions(counts.brands, filters.brands, (brand) =>
            brandName(brand, language),
          )}
          selectedValues={filters.brands}
          onChange={(brands) => onChange({ brands })}
        />
      </FilterSection>
      <FilterSection title={t('search.groups.conditions')}>
        <OptionList
          options={CONDITIONS.map((value) => ({
            value,
            label: t(`common.condition.${value}`),
            count: counts.conditions.get(value) ?? 0,
          }))}
          selectedValues={filters.conditions}
          onChange={(conditions) => onChange({ conditions })}
        />
      </FilterSection>
      <FilterSection title={t('search.groups.accessories')}>
        {(['box', 'papers'] as const).map((accessory) => (
          <FilterCheckbox
            key={accessory}
            label={t(`search.${accessory}`)}
            count={counts[accessory]}
            isChecked={filters[accessory]}
            onToggle={() => onChange({ [accessory]: !filters[accessory] })}
          />
        ))}
      </FilterSection>
      <FilterSection title={t('search.groups.cities')}>
        <OptionList
          options={buildFilterOptions(counts.cities, filters.cities, (city) =>
            cityName(city, language),
          )}
          selectedValues={filters.cities}
          onChange={(cities) => onChange({ cities })}
        />
      </FilterSection>
    </Stack>
  );
});

const styles = StyleSheet.create({ header: { minHeight: 48, justifyContent: 'center' } });
