import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../../components/text';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useThemeColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { useLayoutSize } from '../../../components/use-layout-size';
import { clampValue } from '../../../core/clamp';
import type { Region } from '../../../core/design/types';
import type { ImagePoint, Size } from '../../../core/geometry/types';
import {
  computeViewTransform,
  convertToViewportPoint,
  FITTED_CAMERA,
  type ViewTransform,
} from '../../../core/geometry/viewport';
import { getImageSize } from '../../../rendering/image-sampling';
import { findLabelPositions } from '../../../rendering/label-positions';
import { useEditor, useEditorState } from '../editor-context';
import { getActiveRegion } from '../editor-store';
import { useSession, useToolState } from '../session/session-context';

/** Viewport units. Fits a name of two words. */
const LABEL_WIDTH = 96;

interface PlacementProps {
  viewTransform: DerivedValue<ViewTransform>;
  viewportSize: Size;
}

function SurfaceLabel({
  region,
  anchor,
  viewTransform,
  viewportSize,
}: PlacementProps & { region: Region; anchor: ImagePoint }): ReactElement {
  const colors = useThemeColors();
  const editor = useEditor();
  const [size, handleLayout] = useLayoutSize();

  const positionStyle = useAnimatedStyle(() => {
    if (!size) return { opacity: 0 };
    const { x, y } = convertToViewportPoint(anchor, viewTransform.get());
    const isInView = x >= 0 && x <= viewportSize.width;
    const left = x - size.width / 2;
    return {
      opacity: 1,
      transform: [
        { translateX: isInView ? clampValue(left, 0, viewportSize.width - size.width) : left },
        { translateY: y - MIN_TARGET_SIZE / 2 },
      ],
    };
  });

  return (
    <Animated.View onLayout={handleLayout} style={[styles.label, positionStyle]}>
      <Touchable onPress={() => editor.selectRegions([region.id])} style={styles.target}>
        <View style={[styles.tag, { backgroundColor: colors.overlay }]}>
          <Text variant="caption" color="onOverlay" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {region.name}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

/** Names the unpainted regions that Move/select can pick, while nothing is selected. */
export function SurfaceLabels({
  regions,
  ...placementProps
}: PlacementProps & { regions: readonly Region[] }): ReactElement[] | null {
  const isMoveTool = useToolState(({ toolId, auxiliaryToolId }) => toolId === 'move' && !auxiliaryToolId);
  const hasSelection = useEditorState((state) => getActiveRegion(state) !== null);
  const isVisible = isMoveTool && !hasSelection && regions.some(({ finish }) => finish.type === 'none');
  const { loader } = useSession();
  const [anchorByRegionId, setAnchorByRegionId] = useState<ReadonlyMap<string, ImagePoint> | null>(null);
  const { viewportSize } = placementProps;

  useEffect(() => {
    if (!isVisible) return;
    const { scale } = computeViewTransform(FITTED_CAMERA, getImageSize(loader.photo), viewportSize);
    const labelSize = { width: LABEL_WIDTH / scale, height: MIN_TARGET_SIZE / scale };
    const visibleRegions = regions.filter(({ visible }) => visible);
    findLabelPositions(loader, visibleRegions, labelSize).then(setAnchorByRegionId, () =>
      setAnchorByRegionId(null),
    );
  }, [isVisible, loader, regions, viewportSize]);

  if (!isVisible) return null;
  return regions.flatMap((region) => {
    const anchor = region.visible && region.finish.type === 'none' && anchorByRegionId?.get(region.id);
    return anchor
      ? [<SurfaceLabel key={region.id} region={region} anchor={anchor} {...placementProps} />]
      : [];
  });
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, left: 0 },
  target: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
});
