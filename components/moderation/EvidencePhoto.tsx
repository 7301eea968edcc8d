import { useState } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import { radius } from '@/constants/metrics';
import { PhotoViewer } from '../detail/PhotoViewer';
import { Photo } from '../ui/Photo';
import { Tappable } from '../ui/Tappable';

interface Props {
  photoUrls: string[];
  index: number;
  label: string;
  width: DimensionValue;
}

/** Square thumbnail of `photoUrls[index]` that opens the full-screen viewer. */
export function EvidencePhoto({ photoUrls, index, label, width }: Props) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Tappable label={label} onPress={() => setIsViewerOpen(true)} style={{ width }}>
        <Photo url={photoUrls[index] ?? null} alt="" style={styles.photo} />
      </Tappable>
      {isViewerOpen && (
        <PhotoViewer
          photoUrls={photoUrls}
          initialIndex={index}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1, borderRadius: radius.tile } });
