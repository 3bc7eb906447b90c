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
import { convertToViewportPoint, type ViewTransform } from '../../../core/geometry/viewport';
import { useEditor, useEditorState } from '../editor-context';
import { getActiveRegion } from '../editor-store';
import { useSession, useToolState } from '../session/session-context';
import { findMaskAnchor } from './mask-anchor';

interface PlacementProps {
  viewTransform: DerivedValue<ViewTransform>;
  viewportSize: Size;
}

function SurfaceLabel({
  region,
  viewTransform,
  viewportSize,
}: PlacementProps & { region: Region }): ReactElement | null {
  const colors = useThemeColors();
  const editor = useEditor();
  const { loader } = useSession();
  const [anchor, setAnchor] = useState<ImagePoint | null>(null);
  const [size, handleLayout] = useLayoutSize();

  useEffect(() => {
    loader.getMask(region.mask).then(
      (mask) => setAnchor(mask && findMaskAnchor(mask)),
      () => setAnchor(null),
    );
  }, [loader, region.mask]);

  const positionStyle = useAnimatedStyle(() => {
    if (!anchor || !size) return { opacity: 0 };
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

  if (!anchor) return null;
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
  if (!isMoveTool || hasSelection) return null;
  return regions
    .filter(({ visible, finish }) => visible && finish.type === 'none')
    .map((region) => <SurfaceLabel key={region.id} region={region} {...placementProps} />);
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, left: 0 },
  target: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
});
