import { Canvas, Group, type SkImage } from '@shopify/react-native-skia';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { Progress } from '../../../components/progress';
import { ScaledImage } from '../../../components/scaled-image';
import { Sheet } from '../../../components/sheet';
import { SPACING, useThemeColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { useLayoutSize } from '../../../components/use-layout-size';
import { useViewport } from '../../../components/use-viewport';
import type { Size } from '../../../core/geometry/types';
import { computeViewTransform, FITTED_CAMERA } from '../../../core/geometry/viewport';
import { getImageSize } from '../../../rendering/image-sampling';

interface SheetPreviewProps {
  image: SkImage | null;
  isStale: boolean;
  hasFailed: boolean;
  onRetry: () => void;
  style: StyleProp<ViewStyle>;
}

interface PageProps {
  image: SkImage;
  viewportSize: Size;
}

function FittedPage({ image, viewportSize }: PageProps): ReactElement {
  const imageSize = getImageSize(image);
  const { x, y, scale } = computeViewTransform(FITTED_CAMERA, imageSize, viewportSize);
  return (
    <Group transform={[{ translateX: x }, { translateY: y }, { scale }]}>
      <ScaledImage image={image} size={imageSize} />
    </Group>
  );
}

function ZoomablePage({ image, viewportSize }: PageProps): ReactElement {
  const camera = useSharedValue(FITTED_CAMERA);
  const imageSize = getImageSize(image);
  const { gesture, groupTransform } = useViewport({ camera, imageSize, viewportSize });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Enlarged sheet"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Canvas colorSpace="srgb" style={styles.fill}>
          <Group transform={groupTransform}>
            <ScaledImage image={image} size={imageSize} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

function PreviewContent({ image, isStale, hasFailed, onRetry }: SheetPreviewProps): ReactElement {
  const colors = useThemeColors();
  const [size, handleLayout] = useLayoutSize();
  const [enlargedSize, handleEnlargedLayout] = useLayoutSize();
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState title="Can’t draw the sheet" message="Your design and its details are unchanged.">
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <>
      <Touchable
        aria-label="Enlarge the sheet"
        aria-busy={isStale}
        onLayout={handleLayout}
        onPress={() => setIsEnlarged(true)}
        style={styles.page}
      >
        <View style={styles.canvasFrame}>
          <Canvas colorSpace="srgb" style={styles.fill}>
            {image && size && <FittedPage image={image} viewportSize={size} />}
          </Canvas>
        </View>
      </Touchable>
      {isStale && <Progress label="Drawing the sheet" />}
      {isEnlarged && image && (
        <Sheet isTall title="Preview" onClose={() => setIsEnlarged(false)}>
          <View onLayout={handleEnlargedLayout} style={[styles.fill, { backgroundColor: colors.canvas }]}>
            {enlargedSize && <ZoomablePage image={image} viewportSize={enlargedSize} />}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** The page as it will be shared. A tap opens it for zooming. */
export function SheetPreview(props: SheetPreviewProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[{ backgroundColor: colors.canvas }, props.style]}>
      <PreviewContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, margin: SPACING.lg },
  canvasFrame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
