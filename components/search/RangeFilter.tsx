import { useState } from 'react';
import { Platform, View } from 'react-native';
import { FIELD_HEIGHT, space } from '@/constants/metrics';
import type { SearchFilters } from '@/domain/search/criteria';
import { invertedRanges, RANGE_BOUNDS, type RangeGroup } from '@/domain/search/filterGroups';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';
import { useT } from '@/hooks/language/useLanguage';
import { useRangeBound } from '@/hooks/search/useRangeBound';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { FieldError, useFieldStyles } from '../ui/FieldLayout';
import { Input, type InputProps } from '../ui/Input';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A partly typed bound is usually invalid, so its error waits for a pause. */
const ERROR_DEBOUNCE_MS = 700;

const INPUT_PROPS = {
  price: {
    placeholder: '₪',
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
  year: { placeholder: '––––', keyboardType: 'number-pad' },
} as const;

function BoundInput(props: InputProps) {
  const styles = useStyles();
  return (
    <View style={styles.bound}>
      <Text
        aria-hidden
        variant="caption"
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {props.label}
      </Text>
      <Input {...props} leftToRight autoCorrect={false} autoComplete="off" style={styles.input} />
    </View>
  );
}

interface Props {
  group: RangeGroup;
  filters: SearchFilters;
  onChange(changes: Partial<SearchFilters>): void;
}

/** One box split into a minimum and a maximum input. */
export function RangeFilter({ group, filters, onChange }: Props) {
  const t = useT();
  const frame = useFieldStyles();
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  const [minField, maxField] = RANGE_BOUNDS[group];
  const min = useRangeBound(group, filters[minField], (value) => onChange({ [minField]: value }));
  const max = useRangeBound(group, filters[maxField], (value) => onChange({ [maxField]: value }));

  function getErrorMessage() {
    const error = min.error ?? max.error;
    if (error) return t(error.code, error.values);
    return invertedRanges(filters).includes(group)
      ? t(`search.errors.invertedRange.${group}`)
      : null;
  }
  const errorMessage = getErrorMessage();
  const typedRange = `${min.text}–${max.text}`;
  const isTyping = useDebouncedValue(typedRange, ERROR_DEBOUNCE_MS) !== typedRange && hasFocus;
  const hasVisibleError = errorMessage !== null && !isTyping;

  const sharedProps = {
    ...INPUT_PROPS[group],
    'aria-invalid': hasVisibleError,
    onFocus: () => setHasFocus(true),
    onBlur: () => setHasFocus(false),
  };
  return (
    <Stack gap="sm">
      <View style={[frame.box, hasFocus && styles.focused, hasVisibleError && frame.invalid]}>
        <BoundInput
          {...sharedProps}
          label={t(`search.bounds.${minField}`)}
          value={min.text}
          onChangeText={min.changeText}
        />
        <View style={styles.divider} />
        <BoundInput
          {...sharedProps}
          label={t(`search.bounds.${maxField}`)}
          value={max.text}
          onChangeText={max.changeText}
        />
      </View>
      {hasVisibleError && <FieldError message={errorMessage} />}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bound: { flex: 1, flexDirection: 'row' },
  label: { position: 'absolute', top: space.sm, start: space.ms, end: 0, pointerEvents: 'none' },
  input: {
    minHeight: FIELD_HEIGHT,
    paddingTop: space.lg,
    paddingBottom: space.xs,
    paddingHorizontal: space.ms,
  },
  focused: { borderColor: colors.text },
  divider: { width: 1, alignSelf: 'stretch', backgroundColor: colors.outline },
}));
