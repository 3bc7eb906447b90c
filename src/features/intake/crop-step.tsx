import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { useAsyncAction } from '../../components/use-async-action';
import { createInitialCrop, type CropShape, type PhotoCrop, rotateCrop } from '../../core/capture/crop';
import type { RgbaImage } from '../../core/geometry/types';
import type { OpenedPhoto } from '../../rendering/import/import-photo';
import { CropView } from './crop-view';
import { PhotoLayout } from './photo-layout';

const HINTS: Record<CropShape, string> = {
  free: 'Drag the corners to crop, or use it as it is.',
  square: 'Drag the square to move it, and its corners to resize it.',
};

interface CropStepProps {
  photo: OpenedPhoto;
  shape: CropShape;
  confirmLabel: string;
  onComplete: (image: RgbaImage) => void | Promise<void>;
}

export function CropStep({ photo, shape, confirmLabel, onComplete }: CropStepProps): ReactElement {
  const [editedCrop, setEditedCrop] = useState<PhotoCrop | null>(null);
  const crop = editedCrop ?? createInitialCrop(photo.size, shape);
  // Covers a second tap during the transition to the next screen, and Back during the rendering.
  const isClosedRef = useRef(false);
  useEffect(() => {
    isClosedRef.current = false;
    return () => {
      isClosedRef.current = true;
    };
  }, []);

  const confirmAction = useAsyncAction(async () => {
    if (isClosedRef.current) return;
    try {
      const image = await photo.renderCrop(crop);
      if (!isClosedRef.current) await onComplete(image);
      isClosedRef.current = true;
    } catch (error) {
      if (!isClosedRef.current) throw error;
    }
  }, 'Couldn’t prepare the photo. Check that your phone has free storage.');

  return (
    <PhotoLayout
      renderPhoto={(viewportSize) => (
        <CropView
          photoUri={photo.previewUri}
          photoSize={photo.size}
          viewportSize={viewportSize}
          crop={crop}
          onChange={setEditedCrop}
        />
      )}
    >
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {HINTS[shape]}
      </Text>
      <View style={styles.row}>
        <Button
          label="Rotate"
          icon={RotateCwSquare}
          onPress={() => setEditedCrop(rotateCrop(crop))}
          style={styles.rowButton}
        />
        <Button
          label="Reset"
          icon={Undo2}
          disabled={!editedCrop}
          onPress={() => setEditedCrop(null)}
          style={styles.rowButton}
        />
      </View>
      <Button
        label={confirmLabel}
        variant="primary"
        isBusy={confirmAction.isRunning}
        onPress={() => confirmAction.run()}
      />
    </PhotoLayout>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  row: { flexDirection: 'row', gap: SPACING.md },
  rowButton: { flex: 1 },
});
