import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Progress } from '../../components/progress';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useAsyncAction } from '../../components/use-async-action';
import type { CropShape } from '../../core/capture/crop';
import type { RgbaImage } from '../../core/geometry/types';
import { usePlatform } from '../../platform/platform-context';
import { openPhoto, type OpenedPhoto } from '../../rendering/import/import-photo';
import { CameraStep } from './camera-step';
import { CropStep } from './crop-step';
import { pickGalleryImage } from './gallery';
import { explainImportFailure, GALLERY_FAILURE_REASON, IMPORT_FAILURE_TITLE } from './import-failure';
import { SourceChoice } from './source-choice';
import { useInitialSource, type IntakeSource } from './use-start-intake';

interface ImageIntakeProps {
  title: string;
  /** Advice on taking the photo. */
  hint: string;
  cropShape: CropShape;
  /** Pixels, at most `MAX_IMAGE_EDGE`. Smaller photos are not enlarged. */
  maxEdge: number;
  confirmLabel: string;
  /** Receives upright, opaque sRGB pixels, once. After a rejection the user can try again. */
  onComplete: (image: RgbaImage) => void | Promise<void>;
}

type OpenResult = { uri: string; photo: OpenedPhoto } | { uri: string; failureReason: string };

/** Returns null until `uri` is opened. The photo's temporary files live as long as `uri` is current. */
function useOpenedPhoto(uri: string | null, maxEdge: number): OpenResult | null {
  const platform = usePlatform();
  const [result, setResult] = useState<OpenResult | null>(null);
  useEffect(() => {
    if (uri === null) return undefined;
    let isCurrent = true;
    const opening = openPhoto(platform, uri, maxEdge);
    opening.then(
      (photo) => isCurrent && setResult({ uri, photo }),
      (error: unknown) => isCurrent && setResult({ uri, failureReason: explainImportFailure(error) }),
    );
    return () => {
      isCurrent = false;
      opening.then(
        (photo) => photo.close(),
        () => undefined,
      );
    };
  }, [platform, uri, maxEdge]);
  return result?.uri === uri ? result : null;
}

/** A whole screen: camera or gallery, then crop and rotate. */
export function ImageIntake({
  title,
  hint,
  cropShape,
  maxEdge,
  confirmLabel,
  onComplete,
}: ImageIntakeProps): ReactElement {
  const [source, setSource] = useState<IntakeSource | { kind: 'camera-file'; uri: string } | null>(
    useInitialSource(),
  );
  const result = useOpenedPhoto(source && 'uri' in source ? source.uri : null, maxEdge);
  const galleryAction = useAsyncAction(async () => {
    const galleryResult = await pickGalleryImage();
    if (galleryResult) setSource(galleryResult);
  }, IMPORT_FAILURE_TITLE);
  const choiceHandlers = {
    onTakePhoto: (): void => setSource({ kind: 'camera' }),
    onChooseFromGallery: (): void => void galleryAction.run(),
  };

  function renderFailure(reason: string): ReactElement {
    return <SourceChoice icon={ImageOff} title={IMPORT_FAILURE_TITLE} message={reason} {...choiceHandlers} />;
  }

  function renderStep(): ReactElement {
    if (!source)
      return <SourceChoice icon={ImagePlus} title="Start with a photo" message={hint} {...choiceHandlers} />;
    if (source.kind === 'gallery-failure') return renderFailure(GALLERY_FAILURE_REASON);
    if (source.kind === 'camera') {
      return (
        <CameraStep
          purpose="take a photo here"
          onCapture={(uri) => setSource({ kind: 'camera-file', uri })}
          onChooseFromGallery={choiceHandlers.onChooseFromGallery}
        >
          <Text color="secondaryText" style={styles.hint}>
            {hint}
          </Text>
        </CameraStep>
      );
    }
    if (!result) return <Progress label="Opening photo" />;
    if ('failureReason' in result) return renderFailure(result.failureReason);
    return (
      <CropStep photo={result.photo} shape={cropShape} confirmLabel={confirmLabel} onComplete={onComplete} />
    );
  }

  const replaceButton =
    source?.kind === 'camera-file' ? (
      <Button label="Retake" variant="plain" onPress={choiceHandlers.onTakePhoto} />
    ) : (
      <Button label="Change" variant="plain" onPress={choiceHandlers.onChooseFromGallery} />
    );
  return (
    <Screen title={title} actions={result && 'photo' in result && replaceButton}>
      {renderStep()}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
