import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import type { ListingSummary } from '@/domain/listings/types';
import { cityName } from '@/domain/places/cities';
import { useLanguage, useT } from '@/hooks/language/useLanguage';
import { Icon, type IconName } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Fact = 'reference' | 'year' | 'condition' | 'city' | 'box' | 'papers';

export function Facts({ watch }: { watch: Pick<ListingSummary, Fact> }) {
  const t = useT();
  const language = useLanguage();
  const formatIncluded = (isIncluded: boolean) =>
    t(isIncluded ? 'detail.included' : 'detail.notIncluded');
  const facts: [Fact, IconName, string | number | null][] = [
    ['reference', 'barcode-outline', watch.reference],
    ['year', 'calendar-outline', watch.year],
    ['condition', 'sparkles-outline', t(`common.condition.${watch.condition}`)],
    ['city', 'location-outline', cityName(watch.city, language)],
    ['box', 'cube-outline', formatIncluded(watch.box)],
    ['papers', 'document-text-outline', formatIncluded(watch.papers)],
  ];
  return (
    <Row wrap gap="none" align="flex-start" style={styles.grid}>
      {facts.map(([fact, icon, value]) => (
        <Row key={fact} gap="ms" style={styles.fact}>
          <Icon name={icon} size={22} color="secondary" />
          <Stack gap="none" fill>
            <Text variant="caption" color="muted">
              {t(`detail.${fact}`)}
            </Text>
            <Text
              selectable
              variant="price"
              color={value ? 'text' : 'muted'}
              direction={fact === 'reference' ? 'ltr' : 'screen'}
            >
              {value ?? t('detail.notGiven')}
            </Text>
          </Stack>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.md },
  fact: { width: '50%', paddingEnd: space.sm },
});
