import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '../../components/button';
import { Progress } from '../../components/progress';
import { Screen } from '../../components/screen';
import { useAsyncAction } from '../../components/use-async-action';
import { MAX_IMAGE_EDGE } from '../../core/design/defaults';
import type { RgbaImage } from '../../core/geometry/types';
import { usePlatform } from '../../platform/platform-context';
import { importPhoto } from '../../rendering/import/import-photo';
import { pickGalleryImage } from '../intake/gallery';
import { explainImportFailure, GALLERY_FAILURE_REASON, IMPORT_FAILURE_TITLE } from '../intake/import-failure';
import { SourceChoice } from '../intake/source-choice';
import { FrozenFrame } from './frozen-frame';
import { LiveReading } from './live-reading';
import { useColorDestination } from './use-color-destination';

type CaptureStep =
  { kind: 'live' | 'opening' } | { kind: 'frozen'; frame: RgbaImage } | { kind: 'failure'; reason: string };

export function ColorCaptureScreen(): ReactElement {
  const platform = usePlatform();
  const destination = useColorDestination();
  const [step, setStep] = useState<CaptureStep>({ kind: 'live' });

  function showCamera(): void {
    setStep({ kind: 'live' });
  }

  async function freezeFrame(uri: string): Promise<void> {
    setStep({ kind: 'opening' });
    try {
      setStep({ kind: 'frozen', frame: await importPhoto(platform, uri, MAX_IMAGE_EDGE) });
    } catch (error) {
      setStep({ kind: 'failure', reason: explainImportFailure(error) });
    }
  }

  const galleryAction = useAsyncAction(async () => {
    const result = await pickGalleryImage();
    if (result?.kind === 'file') await freezeFrame(result.uri);
    else if (result) setStep({ kind: 'failure', reason: GALLERY_FAILURE_REASON });
  }, IMPORT_FAILURE_TITLE);

  function chooseFromGallery(): void {
    void galleryAction.run();
  }

  return (
    <Screen
      title="Color Capture"
      actions={
        step.kind === 'frozen' && (
          <>
            <IconButton label="Choose from gallery" icon={Images} onPress={chooseFromGallery} />
            <Button label="Retake" variant="plain" onPress={showCamera} />
          </>
        )
      }
    >
      {step.kind === 'live' && (
        <LiveReading
          destination={destination}
          isPaused={galleryAction.isRunning}
          onCapture={freezeFrame}
          onChooseFromGallery={chooseFromGallery}
        />
      )}
      {step.kind === 'opening' && <Progress label="Finding shades" />}
      {step.kind === 'frozen' && <FrozenFrame frame={step.frame} destination={destination} />}
      {step.kind === 'failure' && (
        <SourceChoice
          icon={ImageOff}
          title={IMPORT_FAILURE_TITLE}
          message={step.reason}
          onTakePhoto={showCamera}
          onChooseFromGallery={chooseFromGallery}
        />
      )}
      {destination.paletteSheet}
    </Screen>
  );
}
