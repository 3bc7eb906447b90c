import { type ReactElement, useCallback, useState, type WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useViewport } from '../../../components/use-viewport';
import { createViewportPoint } from '../../../core/geometry/types';
import { FITTED_CAMERA, moveCamera } from '../../../core/geometry/viewport';
import type { PointerInput } from '../../../core/tools/pointer';
import { useSession } from '../session/session-context';
import { CanvasPicture, type PictureProps } from './canvas-picture';
import { SurfaceLabels } from './surface-labels';

/** Owns the camera, and sends one-finger input to the active tool. */
export function DesignCanvas({
  onToolUse,
  ...pictureProps
}: PictureProps & { onToolUse: () => void }): ReactElement {
  const { design, viewportSize, showsOriginal } = pictureProps;
  const { tools } = useSession();
  const camera = useSharedValue(FITTED_CAMERA);
  // React sees the camera only between gestures.
  const [settledCamera, setSettledCamera] = useState(FITTED_CAMERA);
  const handlePointer = useCallback(
    (input: PointerInput) => {
      if (input.phase === 'up') onToolUse();
      void tools.handlePointer(input);
    },
    [onToolUse, tools],
  );
  const viewport = useViewport({
    camera,
    imageSize: design,
    viewportSize,
    onPointer: handlePointer,
    onCameraSettle: setSettledCamera,
  });

  function zoomByWheel({ nativeEvent: { offsetX, offsetY, deltaY } }: WheelEvent): void {
    const position = createViewportPoint(offsetX, offsetY);
    const zoomedCamera = moveCamera(camera.get(), design, viewportSize, {
      from: position,
      to: position,
      zoomFactor: 2 ** (-deltaY / 400),
    });
    camera.set(zoomedCamera);
    setSettledCamera(zoomedCamera);
  }

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={viewport.gesture}>
        <View collapsable={false} style={styles.fill} {...{ onWheel: zoomByWheel }}>
          <CanvasPicture {...pictureProps} viewport={viewport} settledCamera={settledCamera} />
        </View>
      </GestureDetector>
      {!showsOriginal && (
        <SurfaceLabels
          regions={design.content.regions}
          viewTransform={viewport.viewTransform}
          viewportSize={viewportSize}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  fill: { flex: 1 },
});
