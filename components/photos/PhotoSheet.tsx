import { StyleSheet } from 'react-native';
import { radius } from '@/constants/metrics';
import type { DraftPhoto } from '@/domain/sell/listingForm';
import { useT } from '@/hooks/language/useLanguage';
import { ListRow } from '../ui/ListRow';
import { PanelList } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { DraftImage } from './DraftImage';

interface Props {
  directory: string;
  photo: DraftPhoto;
  index: number;
  photoCount: number;
  onMove(fromIndex: number, toIndex: number): void;
  onClose(): void;
}

/** Large preview with buttons that reorder a photo without dragging. */
export function PhotoSheet({ directory, photo, index, photoCount, onMove, onClose }: Props) {
  const t = useT();
  const moves = [
    { name: 'makeCover', icon: 'star-outline', toIndex: 0 },
    { name: 'moveEarlier', icon: 'arrow-back', toIndex: index - 1 },
    { name: 'moveLater', icon: 'arrow-forward', toIndex: index + 1 },
  ] as const;
  const validMoves = moves.filter(
    ({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < photoCount,
  );
  return (
    <Sheet
      title={t('sell.photos.position', { number: index + 1, total: photoCount })}
      onClose={onClose}
    >
      <DraftImage directory={directory} photo={photo} contentFit="contain" style={styles.preview} />
      {validMoves.length > 0 && (
        <PanelList>
          {validMoves.map(({ name, icon, toIndex }) => (
            <ListRow
              key={name}
              icon={icon}
              label={t(`sell.photos.${name}`)}
              end={null}
              onPress={() => {
                onMove(index, toIndex);
                onClose();
              }}
            />
          ))}
        </PanelList>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { aspectRatio: 4 / 3, borderRadius: radius.panel } });
