import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { Progress } from '../../components/progress';
import { ScaledImage } from '../../components/scaled-image';
import { useViewport } from '../../components/use-viewport';
import { layOutPictureGrid } from '../../core/handover/picture-grid';
import { DividerHandle, INITIAL_DIVIDER_PERCENT } from './divider-handle';
import { PictureCaption, useCaptionHeight } from './picture-caption';
import { type ComparisonViewProps, useCandidateImages } from './use-candidate-images';

/** One picture that shows the first candidate to the left of a divider and the second to its right. */
export function DividedComparison(props: ComparisonViewProps): ReactElement {
  const { candidates, imageSize, bounds, camera, onCameraSettle } = props;
  const [left, right] = candidates;
  const [frame] = layOutPictureGrid(1, imageSize, bounds, {
    gap: 0,
    captionHeight: useCaptionHeight(),
  }).frames;
  const { width, height } = frame;
  const { gesture, groupTransform } = useViewport({ camera, imageSize, viewportSize: frame, onCameraSettle });
  const { imageById, isStale } = useCandidateImages(props, frame);
  const percent = useSharedValue(INITIAL_DIVIDER_PERCENT);
  const leftClip = useDerivedValue(() => ({ x: 0, y: 0, width: (percent.get() / 100) * width, height }));

  const [leftPicture, rightPicture] = candidates.map(({ id }) => (
    <Group key={id} transform={groupTransform}>
      <ScaledImage image={imageById?.get(id)} size={imageSize} />
    </Group>
  ));
  return (
    <View role="group" aria-label="Comparison" aria-busy={isStale} style={{ width }}>
      <View style={styles.picture}>
        <GestureDetector gesture={gesture}>
          <View accessible role="img" aria-label={`${left.name} beside ${right.name}`} collapsable={false}>
            <Canvas colorSpace="srgb" style={{ width, height }}>
              {rightPicture}
              <Group clip={leftClip}>{leftPicture}</Group>
            </Canvas>
          </View>
        </GestureDetector>
        <DividerHandle percent={percent} trackWidth={width} leftName={left.name} rightName={right.name} />
      </View>
      <View style={styles.captions}>
        <PictureCaption name={left.name} />
        <PictureCaption name={right.name} />
      </View>
      {isStale && <Progress label="Drawing" />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden' },
  captions: { flexDirection: 'row', justifyContent: 'space-between' },
});
