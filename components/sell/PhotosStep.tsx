import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import { movePhoto } from '@/domain/sell/draft';
import { useT } from '@/hooks/language/useLanguage';
import type { WizardState } from '@/hooks/sell/useWizard';
import { CameraOverlay } from '../photos/CameraOverlay';
import { EmptyCell } from '../photos/EmptyCell';
import { ImportReport } from '../photos/ImportReport';
import { PhotoGrid } from '../photos/PhotoGrid';
import { PhotoSheet } from '../photos/PhotoSheet';
import { PhotoTile } from '../photos/PhotoTile';
import { Button } from '../ui/Button';
import { Notice, ErrorNotice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FieldAnchor } from './StepScrollView';

export function PhotosStep({
  wizard: { editor, photoImport, uploads, steps },
}: {
  wizard: WizardState;
}) {
  const t = useT();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // On web, releasing a dragged tile also fires its press handler.
  const hasDragged = useRef(false);
  const { directory } = editor;
  const { photos } = editor.draft.form;
  const { pendingCount, failures, skippedCount } = photoImport;
  const selectedPhoto = photos.find(({ id }) => id === selectedId);
  const isFull = photos.length >= LISTING_LIMITS.maxPhotos;
  const canAdd = !isFull && pendingCount === 0;
  const report = <ImportReport failures={failures} skippedCount={skippedCount} isFull={isFull} />;

  function handleMove(fromIndex: number, toIndex: number) {
    editor.updatePhotos((current) => movePhoto(current, fromIndex, toIndex));
  }

  function openCamera() {
    photoImport.clearReport();
    setIsCameraOpen(true);
  }

  return (
    <>
      {steps.visibleErrors.photos && (
        <FieldAnchor field="photos">
          <ErrorNotice error={steps.visibleErrors.photos} />
        </FieldAnchor>
      )}
      {report}
      <Panel>
        <Text variant="label" aria-live="polite">
          {t('sell.photos.count', { number: photos.length, max: LISTING_LIMITS.maxPhotos })}
        </Text>
        <PhotoGrid
          photos={photos}
          pendingCount={pendingCount}
          onMove={handleMove}
          onDragStart={() => (hasDragged.current = true)}
          renderPhoto={(photo, index) => (
            <PhotoTile
              directory={directory}
              photo={photo}
              index={index}
              photoCount={photos.length}
              upload={uploads.getUploadState(photo)}
              onPressIn={() => (hasDragged.current = false)}
              onOpen={() => !hasDragged.current && setSelectedId(photo.id)}
              onRetry={() => uploads.retryUpload(photo.id)}
              onRemove={() => uploads.removePhoto(photo)}
            />
          )}
          renderEmptyCell={(index) => (
            <EmptyCell
              index={index}
              isReserved={index < photos.length + pendingCount}
              isDisabled={!canAdd}
              onPress={photoImport.openLibrary}
            />
          )}
        />
        {photos.length > 1 && (
          <Text variant="small" color="secondary">
            {t('sell.photos.reorderHint')}
          </Text>
        )}
        <Row wrap>
          <Button
            variant="outlined"
            bar
            icon="images-outline"
            label={t('sell.photos.library')}
            disabled={!canAdd}
            onPress={photoImport.openLibrary}
            style={styles.source}
          />
          <Button
            variant="outlined"
            bar
            icon="camera-outline"
            label={t('sell.photos.camera')}
            disabled={!canAdd}
            onPress={openCamera}
            style={styles.source}
          />
        </Row>
      </Panel>
      <Notice icon="shield-checkmark-outline" message={t('sell.photos.privacy')} />
      {selectedPhoto && (
        <PhotoSheet
          directory={directory}
          photo={selectedPhoto}
          index={photos.indexOf(selectedPhoto)}
          photoCount={photos.length}
          onMove={handleMove}
          onClose={() => setSelectedId(null)}
        />
      )}
      {isCameraOpen && (
        <CameraOverlay
          photoCount={photos.length}
          report={report}
          onCapture={(file) => photoImport.importFiles([file])}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
