import { useState, type ReactElement } from 'react';

import { Button } from '../../components/button';
import { requestConfirmation } from '../../components/dialogs';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { createPaintColor, isSamePaint, type PaintIdentity } from '../../core/color/paint-color';
import type { PaintColor } from '../../core/color/types';
import { NearestPaintMatches } from '../catalogs/nearest-paint-matches';
import { PaintIdentityFields } from '../color-chooser/paint-identity-fields';
import { ColorSummary } from './color-summary';
import { DestinationButtons } from './destination-buttons';
import type { CaptureSource, ColorDestination } from './use-color-destination';

interface PaintDetailsSheetProps {
  hex: string;
  source: CaptureSource;
  destination: ColorDestination;
  onClose: () => void;
}

/** Names a captured color as its paper chip does, or replaces it with a catalog paint, and saves it. */
export function PaintDetailsSheet({
  hex,
  source,
  destination,
  onClose,
}: PaintDetailsSheetProps): ReactElement {
  const [baseColor, setBaseColor] = useState<PaintColor>({ hex });
  const [identity, setIdentity] = useState<PaintIdentity>({});
  const color = createPaintColor(baseColor.hex, identity);

  function selectPaint(paint: PaintColor): void {
    setBaseColor(paint);
    setIdentity(paint);
  }

  async function confirmClose(): Promise<void> {
    const canClose =
      isSamePaint(color, baseColor) ||
      (await requestConfirmation({
        title: 'Discard these details?',
        message: 'This color hasn’t been saved.',
        confirmLabel: 'Discard',
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      title="Paint details"
      onClose={confirmClose}
      footer={
        <DestinationButtons colors={[color]} source={source} destination={destination} onAdded={onClose} />
      }
    >
      <ColorSummary color={color}>
        {color.hex !== hex && <Button label="Reset" onPress={() => selectPaint({ hex })} />}
      </ColorSummary>
      <PaintIdentityFields identity={identity} onChange={setIdentity} />
      <Text role="heading" variant="heading">
        Nearest catalog colors
      </Text>
      <NearestPaintMatches hex={hex} onSelect={selectPaint} />
    </Sheet>
  );
}
