import { useState, type ReactElement } from 'react';

import { Button } from '../../components/button';
import { sampleCenterColor } from '../../rendering/import/sample-image-color';
import { CameraStep } from '../intake/camera-step';
import { ColorSummary } from './color-summary';
import { PaintDetailsSheet } from './paint-details-sheet';
import { Reticle } from './reticle';
import type { ColorDestination } from './use-color-destination';

interface LiveReadingProps {
  destination: ColorDestination;
  /** True while something covers the preview. */
  isPaused: boolean;
  onCapture: (uri: string) => void;
  onChooseFromGallery: () => void;
}

/** The camera with the color under its reticle. */
export function LiveReading({
  destination,
  isPaused,
  onCapture,
  onChooseFromGallery,
}: LiveReadingProps): ReactElement {
  const [liveHex, setLiveHex] = useState<string | null>(null);
  const [chosenHex, setChosenHex] = useState<string | null>(null);
  return (
    <>
      <CameraStep
        purpose="capture colors from paint chips, fabric and other objects"
        pictureSize="1280x720"
        overlay={<Reticle />}
        onFrame={isPaused || chosenHex ? undefined : (bytes) => setLiveHex(sampleCenterColor(bytes))}
        onCapture={onCapture}
        onChooseFromGallery={onChooseFromGallery}
      >
        <ColorSummary color={liveHex ? { hex: liveHex } : null}>
          <Button label="Use color" disabled={!liveHex} onPress={() => setChosenHex(liveHex)} />
        </ColorSummary>
      </CameraStep>
      {chosenHex && (
        <PaintDetailsSheet
          hex={chosenHex}
          source="camera"
          destination={destination}
          onClose={() => setChosenHex(null)}
        />
      )}
    </>
  );
}
