import { type ReactNode, useState } from 'react';
import Sortable from 'react-native-sortables';
import { space } from '@/constants/metrics';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import type { DraftPhoto } from '@/domain/sell/listingForm';
import { useRightToLeft } from '@/hooks/language/useLanguage';
import { DirectionView } from '../ui/DirectionView';

const COLUMN_COUNT = 3;
const MIN_CELL_COUNT = 6;
const GAP = space.sm;

interface Props {
  photos: DraftPhoto[];
  pendingCount: number;
  renderPhoto(photo: DraftPhoto, index: number): ReactNode;
  renderEmptyCell(index: number): ReactNode;
  onDragStart(): void;
  onMove(fromIndex: number, toIndex: number): void;
}

/** Fills whole rows and leaves at least one empty cell, up to the photo limit. */
function getCellCount(usedCount: number): number {
  const rowCount = Math.floor(usedCount / COLUMN_COUNT) + 1;
  const cellCount = Math.min(
    Math.max(rowCount * COLUMN_COUNT, MIN_CELL_COUNT),
    LISTING_LIMITS.maxPhotos,
  );
  return Math.max(cellCount, usedCount);
}

export function PhotoGrid({
  photos,
  pendingCount,
  renderPhoto,
  renderEmptyCell,
  onDragStart,
  onMove,
}: Props) {
  const isRightToLeft = useRightToLeft();
  const [gridWidth, setGridWidth] = useState(0);
  const cellWidth = Math.floor((gridWidth - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  const cellSize = { width: cellWidth, height: cellWidth };

  const cells = Array.from({ length: getCellCount(photos.length + pendingCount) }, (_, index) => {
    const photo = photos[index];
    return photo ? (
      <Sortable.Handle key={photo.id} style={cellSize}>
        {renderPhoto(photo, index)}
      </Sortable.Handle>
    ) : (
      <Sortable.Handle key={`empty-${index}`} mode="fixed-order" style={cellSize}>
        {renderEmptyCell(index)}
      </Sortable.Handle>
    );
  });

  // react-native-sortables 1.10 computes positions left to right, so RTL uses reversed rows.
  return (
    <DirectionView
      leftToRight
      onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
    >
      {gridWidth > 0 && (
        <Sortable.Flex
          customHandle
          width={gridWidth}
          gap={GAP}
          flexDirection={isRightToLeft ? 'row-reverse' : 'row'}
          itemEntering={null}
          itemExiting={null}
          onDragStart={onDragStart}
          onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
        >
          {cells}
        </Sortable.Flex>
      )}
    </DirectionView>
  );
}
