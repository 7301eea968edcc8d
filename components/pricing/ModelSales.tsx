import { Fragment } from 'react';
import { radius } from '@/constants/metrics';
import { buildReferenceBreakdown } from '@/domain/pricing/buildReferenceBreakdown';
import { convertSaleToComparable } from '@/domain/pricing/marketComparables';
import type { PublicSale } from '@/domain/pricing/types';
import { useT } from '@/hooks/language/useLanguage';
import { useModelSales } from '@/hooks/pricing/useModelIndex';
import { VoidSaleButton } from '../moderation/VoidSaleButton';
import { AsyncContent } from '../ui/AsyncContent';
import { Heading } from '../ui/Heading';
import { Panel } from '../ui/Panel';
import { Skeleton } from '../ui/Skeleton';
import { AveragesTable } from './AveragesTable';
import { ComparableRow } from './ComparableRow';
import { ExpandableList } from './ExpandableList';

function ReferenceBreakdown({ sales }: { sales: PublicSale[] }) {
  const t = useT();
  const title = t('pricing.model.byReference');
  const rows = buildReferenceBreakdown(sales).map((row) => ({
    ...row,
    label: row.reference ?? t('pricing.noReference'),
  }));
  return (
    <Panel>
      <Heading
        variant="lead"
        title={title}
        lead={t('pricing.model.byReferenceLead', { count: sales.length })}
      />
      <ExpandableList items={rows} initialCount={8}>
        {(visibleRows) => (
          <AveragesTable
            title={title}
            labelHeader={t('pricing.model.reference')}
            rows={visibleRows}
          />
        )}
      </ExpandableList>
    </Panel>
  );
}

function RecentSales({ sales }: { sales: PublicSale[] }) {
  const t = useT();
  return (
    <Panel gap="ms">
      <Heading variant="lead" title={t('pricing.model.recentSales')} />
      <ExpandableList items={sales} initialCount={4}>
        {(visibleSales) =>
          visibleSales.map((sale) => (
            <Fragment key={sale.id}>
              <ComparableRow comparable={convertSaleToComparable(sale)} />
              <VoidSaleButton saleId={sale.id} />
            </Fragment>
          ))
        }
      </ExpandableList>
    </Panel>
  );
}

export function ModelSales({ modelKey }: { modelKey: string }) {
  const sales = useModelSales(modelKey);
  return (
    <AsyncContent
      value={sales}
      loading={<Skeleton height={320} borderRadius={radius.panel} />}
      empty={null}
    >
      {(data) => (
        <>
          <ReferenceBreakdown sales={data} />
          <RecentSales sales={data} />
        </>
      )}
    </AsyncContent>
  );
}
