import type { ListingSummary } from '@/domain/listings/types';
import { splitIntoChunks } from '@/domain/lists/splitIntoChunks';
import type { Loadable } from '@/hooks/core/useSubscription';
import { useT } from '@/hooks/language/useLanguage';
import { useLayout } from '@/hooks/theme/useLayout';
import { CardRow, SkeletonCards } from '../cards/CardRow';
import { AsyncContent } from '../ui/AsyncContent';
import { Heading } from '../ui/Heading';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ExpandableList } from './ExpandableList';

export function ModelListings({ listings }: { listings: Loadable<ListingSummary[]> }) {
  const t = useT();
  const columnCount = useLayout().wide ? 4 : 2;
  return (
    <Stack>
      <Heading title={t('pricing.onSale')} />
      <AsyncContent
        value={listings}
        loading={<SkeletonCards columns={columnCount} />}
        empty={<Text color="secondary">{t('pricing.model.noListings')}</Text>}
      >
        {(data) => (
          <ExpandableList items={data} initialCount={8}>
            {(visibleListings) =>
              splitIntoChunks(visibleListings, columnCount).map((row, index) => (
                <CardRow key={index} listings={row} columns={columnCount} />
              ))
            }
          </ExpandableList>
        )}
      </AsyncContent>
    </Stack>
  );
}
