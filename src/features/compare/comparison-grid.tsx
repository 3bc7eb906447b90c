import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Progress } from '../../components/progress';
import { ScaledImage } from '../../components/scaled-image';
import { SPACING } from '../../components/theme';
import { useViewport } from '../../components/use-viewport';
import { createRectangleAtOrigin } from '../../core/geometry/rectangle';
import type { Rectangle } from '../../core/geometry/types';
import { layOutPictureGrid } from '../../core/handover/picture-grid';
import { PictureCaption, useCaptionHeight } from './picture-caption';
import { type ComparisonViewProps, useCandidateImages } from './use-candidate-images';

/** The touch surface and the caption of one picture. */
function Pane({
  name,
  frame,
  camera,
  imageSize,
  onCameraSettle,
}: ComparisonViewProps & { name: string; frame: Rectangle }): ReactElement {
  const { gesture } = useViewport({ camera, imageSize, viewportSize: frame, onCameraSettle });
  return (
    <View style={[styles.pane, { left: frame.x, top: frame.y, width: frame.width }]}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={name} collapsable={false} style={{ height: frame.height }} />
      </GestureDetector>
      <PictureCaption name={name} />
    </View>
  );
}

/** Two to four pictures on one Canvas. They share a camera, so they pan and zoom together. */
export function ComparisonGrid(props: ComparisonViewProps): ReactElement {
  const { candidates, imageSize, bounds, camera } = props;
  const captionHeight = useCaptionHeight();
  const { frames, ...gridSize } = layOutPictureGrid(candidates.length, imageSize, bounds, {
    gap: SPACING.xs,
    captionHeight,
  });
  const { groupTransform } = useViewport({ camera, imageSize, viewportSize: frames[0] });
  const { imageById, isStale } = useCandidateImages(props, frames[0]);
  return (
    <View role="group" aria-label="Comparison" aria-busy={isStale} style={gridSize}>
      <Canvas colorSpace="srgb" style={gridSize}>
        {candidates.map(({ id }, index) => (
          <Group key={id} transform={[{ translateX: frames[index].x }, { translateY: frames[index].y }]}>
            <Group clip={createRectangleAtOrigin(frames[index])}>
              <Group transform={groupTransform}>
                <ScaledImage image={imageById?.get(id)} size={imageSize} />
              </Group>
            </Group>
          </Group>
        ))}
      </Canvas>
      {candidates.map(({ id, name }, index) => (
        <Pane key={id} name={name} frame={frames[index]} {...props} />
      ))}
      {isStale && <Progress label="Drawing" />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute' },
});
