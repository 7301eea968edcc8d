import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { type Sort, SORTS } from '@/domain/search/criteria';
import { useT } from '@/hooks/language/useLanguage';
import { Choice } from '../ui/Choice';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  sort: Sort;
  onChange(sort: Sort): void;
}

export const SortButton = memo(function SortButton({ sort, onChange }: Props) {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const sortLabel = t(`search.sorts.${sort}`);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectSort(newSort: Sort) {
    setIsOpen(false);
    onChange(newSort);
  }

  return (
    <>
      <Tappable
        testID="open-sort"
        label={t('search.sortedBy', { sort: sortLabel })}
        onPress={openSheet}
        style={styles.button}
      >
        <Icon name="swap-vertical" size={16} />
        <Text variant="label">{sortLabel}</Text>
      </Tappable>
      {isOpen && (
        <Sheet title={t('search.sortBy')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('search.sortBy')}>
            {SORTS.map((option) => (
              <Choice
                key={option}
                role="radio"
                label={t(`search.sorts.${option}`)}
                checked={option === sort}
                onPress={() => selectSort(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
