import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { requestConfirmation } from '../../components/dialogs';
import { showNotice } from '../../components/notices';
import { Sheet } from '../../components/sheet';
import { SPACING } from '../../components/theme';
import { useAsyncAction } from '../../components/use-async-action';
import type { PaintColor } from '../../core/color/types';
import { ColorChooser, type ColorChooserHandle } from '../color-chooser/color-chooser';
import { SwatchStrip } from './swatch-strip';

interface PaletteColorSheetProps {
  title: string;
  confirmLabel: string;
  initialColor?: PaintColor;
  /** Resolves to whether the color was accepted, which closes the sheet. */
  onConfirm: (color: PaintColor) => Promise<boolean>;
  onClose: () => void;
}

export function PaletteColorSheet({
  title,
  confirmLabel,
  initialColor,
  onConfirm,
  onClose,
}: PaletteColorSheetProps): ReactElement {
  const [color, setColor] = useState(initialColor ?? null);
  const chooserRef = useRef<ColorChooserHandle>(null);

  const confirmAction = useAsyncAction(async () => {
    // On a phone, tapping a button leaves the focus in the text field, so its text is not applied yet.
    const chosenColor = chooserRef.current?.commitColor();
    if (!chosenColor) showNotice('Choose a color, or enter a valid one.');
    else if (await onConfirm(chosenColor)) onClose();
  }, 'Couldn’t save the color.');

  async function requestClose(): Promise<void> {
    const typedIdentity = chooserRef.current?.typedIdentity ?? initialColor;
    const canClose =
      typedIdentity === initialColor ||
      (await requestConfirmation({ title: 'Discard what you typed?', confirmLabel: 'Discard' }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      title={title}
      isTall
      onClose={requestClose}
      footer={<Button label={confirmLabel} variant="primary" onPress={() => confirmAction.run()} />}
    >
      <SwatchStrip colors={color ? [color] : []} style={styles.preview} />
      <ColorChooser
        ref={chooserRef}
        color={color}
        initialIdentity={initialColor}
        canAddToPalette={false}
        onChange={setColor}
        onPreview={setColor}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: '14%', marginHorizontal: SPACING.page, marginBottom: SPACING.xs },
});
