import type { ReactNode } from 'react';
import { radius, space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { useLayout } from '@/hooks/theme/useLayout';
import { Skeleton } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { type CardListing, ListingCard } from './ListingCard';

function Cells({ columns, cell }: { columns: number; cell(index: number): ReactNode }) {
  const gap = useLayout().wide ? 'lg' : 'md';
  return (
    <Row gap={gap} align="flex-start" style={{ paddingBottom: space[gap] }}>
      {Array.from({ length: columns }, (_, index) => (
        <Stack key={index} gap="sm" fill>
          {cell(index)}
        </Stack>
      ))}
    </Row>
  );
}

/** One grid row. Lists use rows as items because `numColumns` is not mirrored in RTL. */
export function CardRow({
  listings,
  columns,
}: {
  listings: readonly CardListing[];
  columns: number;
}) {
  return (
    <Cells
      columns={columns}
      cell={(index) => listings[index] && <ListingCard listing={listings[index]} />}
    />
  );
}

export function SkeletonCards({ columns }: { columns: number }) {
  const t = useT();
  const cell = () => (
    <>
      <Skeleton aspectRatio={1} borderRadius={radius.tile} />
      <Skeleton width="80%" height={16} />
      <Skeleton width="55%" height={12} />
      <Skeleton width="40%" height={18} />
    </>
  );
  return (
    <Stack role="progressbar" aria-label={t('common.loading')}>
      <Cells columns={columns} cell={cell} />
      <Cells columns={columns} cell={cell} />
    </Stack>
  );
}
