import { Canvas, Circle, Group } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import { Magnifier } from '../../components/magnifier';
import { ScaledImage } from '../../components/scaled-image';
import { useViewport } from '../../components/use-viewport';
import { clampToImage } from '../../core/geometry/polyline';
import type { ImagePoint, RgbaImage, Size, ViewportPoint } from '../../core/geometry/types';
import {
  computeViewTransform,
  convertToViewportPoint,
  FITTED_CAMERA,
  type ViewTransform,
} from '../../core/geometry/viewport';
import type { PointerInput } from '../../core/tools/pointer';
import { createImageFromRgba } from '../../rendering/image-codec';

const MAGNIFICATION = 4;
const MARKER_RADIUS = 11;

interface FrameCanvasProps {
  frame: RgbaImage;
  viewportSize: Size;
  markerPoint: ImagePoint | null;
  /** Follows the finger. Null when the touch ends. */
  onPreview: (point: ImagePoint | null) => void;
  onPick: (point: ImagePoint) => void;
}

function Marker({
  point,
  viewTransform,
}: {
  point: ImagePoint;
  viewTransform: DerivedValue<ViewTransform>;
}): ReactElement {
  const center = useDerivedValue(() => convertToViewportPoint(point, viewTransform.get()));
  return (
    <>
      <Circle c={center} r={MARKER_RADIUS} style="stroke" strokeWidth={4} color="rgba(0, 0, 0, 0.6)" />
      <Circle c={center} r={MARKER_RADIUS} style="stroke" strokeWidth={2} color="white" />
    </>
  );
}

/** The frozen frame. One finger picks a point through a magnifier, and two fingers pan and zoom. */
export function FrameCanvas({
  frame,
  viewportSize,
  markerPoint,
  onPreview,
  onPick,
}: FrameCanvasProps): ReactElement {
  const image = useMemo(() => createImageFromRgba(frame), [frame]);
  useEffect(() => () => image.dispose(), [image]);
  const [lens, setLens] = useState<{
    focus: ImagePoint;
    fingerPosition: ViewportPoint;
    scale: number;
  } | null>(null);
  const camera = useSharedValue(FITTED_CAMERA);

  function handlePointer({ phase, point, scale }: PointerInput): void {
    const focus = clampToImage(point, frame);
    const fingerPosition = convertToViewportPoint(
      point,
      computeViewTransform(camera.get(), frame, viewportSize),
    );
    const isTouching = phase === 'down' || phase === 'move';
    setLens(isTouching ? { focus, fingerPosition, scale: scale * MAGNIFICATION } : null);
    onPreview(isTouching ? focus : null);
    if (phase === 'up') onPick(focus);
  }

  const { gesture, viewTransform, groupTransform } = useViewport({
    camera,
    imageSize: frame,
    viewportSize,
    onPointer: handlePointer,
  });
  const photo = <ScaledImage image={image} size={frame} />;
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Captured photo" collapsable={false} style={viewportSize}>
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <Group transform={groupTransform}>{photo}</Group>
          {markerPoint && !lens && <Marker point={markerPoint} viewTransform={viewTransform} />}
          {lens && (
            <Magnifier {...lens} viewportSize={viewportSize}>
              {photo}
            </Magnifier>
          )}
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
