import { StyleSheet } from 'react-native';
import { radius } from '@/constants/metrics';
import { isolate } from '@/domain/language/bidi';
import { listingTitle } from '@/domain/listings/title';
import { INDEX_LIMITS } from '@/domain/pricing/limits';
import type { IndexModel } from '@/domain/pricing/types';
import { useT } from '@/hooks/language/useLanguage';
import { useIndexEntries, useIndexModel } from '@/hooks/pricing/useModelIndex';
import { useModelListings } from '@/hooks/pricing/useModelListings';
import { openScreen } from '@/hooks/shell/navigation';
import { useLayout } from '@/hooks/theme/useLayout';
import { Screen } from '../layout/Screen';
import { AsyncContent } from '../ui/AsyncContent';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { StateCard } from '../ui/StateCard';
import { ModelHeadline } from './ModelHeadline';
import { ModelListings } from './ModelListings';
import { ModelSales } from './ModelSales';
import { MonthlyAverages } from './MonthlyAverages';

const ChartSkeleton = () => <Skeleton height={400} borderRadius={radius.panel} />;

function ModelFigures({ model, thumbUrl }: { model: IndexModel; thumbUrl: string | null }) {
  const t = useT();
  const { wide } = useLayout();
  const entries = useIndexEntries(model.modelKey);
  const methodNote = (
    <Notice
      title={t('pricing.model.methodTitle')}
      message={t('pricing.model.methodBody', { min: INDEX_LIMITS.minSalesCount })}
    />
  );
  return (
    <Stack gap={wide ? 'lg' : 'md'} style={wide && styles.columns}>
      <Stack style={wide && styles.mainColumn}>
        <ModelHeadline model={model} thumbUrl={thumbUrl} />
        <AsyncContent value={entries} loading={<ChartSkeleton />} empty={null}>
          {(data) => <MonthlyAverages entries={data} />}
        </AsyncContent>
        {wide && methodNote}
      </Stack>
      <Stack style={wide && styles.sideColumn}>
        <ModelSales modelKey={model.modelKey} />
        {!wide && methodNote}
      </Stack>
    </Stack>
  );
}

export function ModelView({ modelKey }: { modelKey: string }) {
  const t = useT();
  const model = useIndexModel(modelKey);
  const listings = useModelListings(modelKey);
  const newestListing = listings.data?.[0];
  const name = model.data ?? newestListing;
  return (
    <Screen title={name ? isolate(listingTitle(name)) : t('common.nav.priceIndex')} width="content">
      <AsyncContent
        value={model}
        loading={
          <Stack role="progressbar" aria-label={t('common.loading')}>
            <Skeleton height={230} borderRadius={radius.hero} />
            <ChartSkeleton />
          </Stack>
        }
        empty={
          <StateCard
            icon="analytics-outline"
            title={t('pricing.notEnoughSales')}
            body={t('pricing.model.noSalesBody')}
            action={{
              label: t('pricing.model.openIndex'),
              onPress: () => openScreen('PriceIndex'),
            }}
          />
        }
      >
        {(data) => <ModelFigures model={data} thumbUrl={newestListing?.thumbUrl ?? null} />}
      </AsyncContent>
      <ModelListings listings={listings} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  mainColumn: { flex: 57 },
  sideColumn: { flex: 43 },
});
