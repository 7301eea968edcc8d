import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { SEARCH_LIMITS } from '@/domain/search/criteria';
import {
  COLLAPSED_OPTION_COUNT,
  collapseOptions,
  type FilterOption,
  sortOptionsByLabel,
} from '@/domain/search/filterOptions';
import { useLanguage, useT } from '@/hooks/language/useLanguage';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldLayout';
import { Text } from '../ui/Text';
import { FilterCheckbox } from './FilterCheckbox';

interface Props<Value extends string> {
  options: FilterOption<Value>[];
  selectedValues: Value[];
  onChange(selectedValues: Value[]): void;
}

/** Multiple selection. A long list starts collapsed, and expands in alphabetical order. */
export function OptionList<Value extends string>({
  options,
  selectedValues,
  onChange,
}: Props<Value>) {
  const t = useT();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const [rejectedValue, setRejectedValue] = useState<Value | null>(null);
  const isAtLimit = selectedValues.length >= SEARCH_LIMITS.choices;

  function toggleOption(value: Value) {
    setRejectedValue(null);
    if (selectedValues.includes(value)) onChange(selectedValues.filter((other) => other !== value));
    else if (isAtLimit) setRejectedValue(value);
    else onChange([...selectedValues, value]);
  }

  if (options.length === 0) {
    return (
      <Text variant="small" color="muted">
        {t('search.noOptions')}
      </Text>
    );
  }
  const visibleOptions = isExpanded
    ? sortOptionsByLabel(options, language)
    : collapseOptions(options, selectedValues);
  return (
    <>
      {visibleOptions.map(({ value, label, count }) => (
        <Fragment key={value}>
          <FilterCheckbox
            label={label}
            count={count}
            isChecked={selectedValues.includes(value)}
            onToggle={() => toggleOption(value)}
          />
          {isAtLimit && value === rejectedValue && (
            <FieldError
              message={t('search.errors.tooManyChoices', { max: SEARCH_LIMITS.choices })}
            />
          )}
        </Fragment>
      ))}
      {options.length > COLLAPSED_OPTION_COUNT && (
        <Button
          variant="text"
          label={
            isExpanded
              ? t('search.showFewerOptions')
              : t('search.showAllOptions', { count: options.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignSelf: 'flex-start', marginStart: -space.sm },
});
