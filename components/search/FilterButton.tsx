import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { FIELD_HEIGHT, radius } from '@/constants/metrics';
import { NO_FILTERS } from '@/domain/search/criteria';
import { useT } from '@/hooks/language/useLanguage';
import { useCriteriaLabels } from '@/hooks/search/useCriteriaLabels';
import { useResultCountLabel } from '@/hooks/search/useResultCountLabel';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Button } from '../ui/Button';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { FilterGroups, type FilterGroupsProps } from './FilterGroups';

/** Opens the filters in a sheet. Changes apply immediately. */
export function FilterButton({
  filters,
  counts,
  resultCount,
  onChange,
}: FilterGroupsProps & { resultCount: number }) {
  const t = useT();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const getLabels = useCriteriaLabels();
  const activeCount = getLabels({ filters }).length;
  const watches = useResultCountLabel(resultCount);
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Tappable
        testID="open-filters"
        label={
          activeCount > 0 ? t('search.activeFilters', { count: activeCount }) : t('search.filters')
        }
        onPress={openSheet}
        style={styles.button}
      >
        <View>
          <Icon name="options-outline" size={24} color="onSolid" />
          <CountBadge count={activeCount} />
        </View>
      </Tappable>
      {isOpen && (
        <Sheet
          title={t('search.filters')}
          onClose={closeSheet}
          footer={
            <Row>
              <Button
                variant="text"
                label={t('search.clearAll')}
                disabled={activeCount === 0}
                onPress={() => onChange(NO_FILTERS)}
              />
              <Button
                large
                label={
                  resultCount > 0
                    ? t('search.showResults', { watches })
                    : t('search.noResults.title')
                }
                onPress={closeSheet}
                style={styles.showResults}
              />
            </Row>
          }
        >
          <FilterGroups filters={filters} counts={counts} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: FIELD_HEIGHT,
    height: FIELD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.solid,
  },
  showResults: { flex: 1 },
}));
