import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { useLatestSales } from '@/hooks/sales/useLatestSales';
import { useOffscreenReveal } from '@/hooks/sales/useOffscreenReveal';
import { openScreen } from '@/hooks/shell/navigation';
import { useLayout } from '@/hooks/theme/useLayout';
import { ListingCard } from '../cards/ListingCard';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { Stack } from '../ui/Stack';

interface Props {
  /** The last section shifts no other content, so it appears as soon as it has loaded. */
  isLastSection?: boolean;
}

export function RecentlySoldRail({ isLastSection }: Props) {
  const t = useT();
  const { wide, gutter } = useLayout();
  const listings = useLatestSales();
  const hasSales = listings.length > 0;
  const { anchorRef, isVisible: isRevealed } = useOffscreenReveal(hasSales && !isLastSection);
  const isVisible = isLastSection ? hasSales : isRevealed;
  const edgeInset = wide ? 0 : gutter;
  return (
    <View ref={anchorRef} collapsable={false}>
      {isVisible && (
        <Stack testID="recently-sold-rail" style={styles.section}>
          <Heading
            variant="section"
            eyebrow={t('pricing.recentlySold.eyebrow')}
            title={t('common.nav.recentlySold')}
            end={
              <Button
                variant="text"
                label={t('common.seeAll')}
                accessibilityLabel={t('pricing.recentlySold.seeAll')}
                onPress={() => openScreen('RecentlySold')}
              />
            }
          />
          <FlatList
            horizontal
            data={listings}
            renderItem={({ item }) => (
              <View style={wide ? styles.wideCard : styles.card}>
                <ListingCard listing={item} />
              </View>
            )}
            showsHorizontalScrollIndicator={wide}
            style={{ marginHorizontal: -edgeInset }}
            contentContainerStyle={{ gap: space.md, paddingHorizontal: edgeInset }}
          />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.lg, paddingBottom: space.md },
  card: { width: 144 },
  wideCard: { width: 208 },
});
