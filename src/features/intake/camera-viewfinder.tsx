import { Mutex } from 'async-mutex';
import { CameraView } from 'expo-camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/button';
import { playSelectionHaptic } from '../../components/haptics';
import { Progress } from '../../components/progress';
import { useThemeColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { useAsyncAction } from '../../components/use-async-action';
import type { Size } from '../../core/geometry/types';
import { usePlatform } from '../../platform/platform-context';
import { PhotoLayout } from './photo-layout';

/** Android saves the whole sensor frame whatever the preview shows, so the preview has the sensor's shape. */
const SENSOR_ASPECT_RATIO = 4 / 3;
const FRAME_INTERVAL_MILLISECONDS = 200;
const SHUTTER_SIZE = 72;

export interface CameraViewfinderProps {
  /** Must be one of iOS's presets. Android takes its closest size. The default is the largest. */
  pictureSize?: '1280x720';
  /** Centered on the preview. */
  overlay?: ReactNode;
  /** Receives JPEG frames for as long as it is set and the app is in the foreground. */
  onFrame?: (bytes: Uint8Array) => void;
  /** `uri` is a temporary file, which the receiver deletes. */
  onCapture: (uri: string) => void;
  onChooseFromGallery: () => void;
  /** Shown above the shutter. */
  children: ReactNode;
}

export function CameraViewfinder({
  pictureSize,
  overlay,
  onFrame,
  onCapture,
  onChooseFromGallery,
  onMountError,
  children,
}: CameraViewfinderProps & { onMountError: () => void }): ReactElement {
  const colors = useThemeColors();
  const platform = usePlatform();
  const windowSize = useWindowDimensions();
  const cameraRef = useRef<CameraView>(null);
  // iOS rejects a capture while another is in progress.
  const [captureMutex] = useState(() => new Mutex());
  // On Android, a capture before the camera is ready never settles.
  const [isReady, setIsReady] = useState(false);

  /** Resolves to a temporary JPEG's URI, or to null once the camera is unmounted. */
  function takePicture(shutterSound: boolean): Promise<string | null> {
    return captureMutex.runExclusive(async () => {
      // skipProcessing keeps Android from decoding the full-size bitmap. The file keeps its EXIF orientation.
      const picture = await cameraRef.current?.takePictureAsync({
        imageType: 'jpg',
        skipProcessing: true,
        shutterSound,
      });
      if (!picture) return null;
      if (cameraRef.current) return picture.uri;
      await platform.deleteTemporaryUri(picture.uri);
      return null;
    });
  }

  const emitFrame = useEffectEvent(async () => {
    const uri = AppState.currentState === 'active' ? await takePicture(false) : null;
    if (!uri) return;
    try {
      onFrame?.(await platform.readUri(uri));
    } finally {
      await platform.deleteTemporaryUri(uri);
    }
  });

  // expo-camera has no frame access, so frames are polled, one at a time.
  const isPolling = isReady && onFrame !== undefined;
  useEffect(() => {
    if (!isPolling) return undefined;
    let isActive = true;
    async function pollFrame(): Promise<void> {
      await emitFrame().catch((error: unknown) => isActive && console.warn(error));
      if (isActive) timer = setTimeout(pollFrame, FRAME_INTERVAL_MILLISECONDS);
    }
    let timer = setTimeout(pollFrame);
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [isPolling]);

  const captureAction = useAsyncAction(async () => {
    playSelectionHaptic();
    const uri = await takePicture(true);
    if (uri) onCapture(uri);
  }, 'Couldn’t take the photo. Try again.');

  function renderPreview(viewportSize: Size): ReactElement {
    const aspectRatio = windowSize.width > windowSize.height ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO;
    const width = Math.min(viewportSize.width, viewportSize.height * aspectRatio);
    return (
      <View style={[styles.preview, { width, height: width / aspectRatio }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CameraView
            ref={cameraRef}
            pictureSize={pictureSize}
            animateShutter={false}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setIsReady(true)}
            onMountError={onMountError}
            style={StyleSheet.absoluteFill}
          />
        </View>
        {isReady ? overlay : <Progress label="Starting camera" />}
        {captureAction.isRunning && <Progress label="Hold still" />}
      </View>
    );
  }

  return (
    <PhotoLayout renderPhoto={renderPreview}>
      {children}
      <View style={styles.shutterRow}>
        <IconButton
          label="Choose from gallery"
          icon={Images}
          variant="secondary"
          onPress={onChooseFromGallery}
          style={styles.galleryButton}
        />
        <Touchable
          aria-label="Capture photo"
          disabled={!isReady}
          onPress={() => void captureAction.run()}
          style={[styles.shutterRing, { borderColor: colors.accent }]}
        >
          <View style={[styles.shutter, { backgroundColor: colors.accent }]} />
        </Touchable>
      </View>
    </PhotoLayout>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: 'black' },
  shutterRow: { alignItems: 'center', justifyContent: 'center' },
  galleryButton: { position: 'absolute', left: 0, width: 48, height: 48 },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 2,
    borderRadius: SHUTTER_SIZE / 2,
  },
  shutter: { flex: 1, borderRadius: SHUTTER_SIZE / 2 },
});
