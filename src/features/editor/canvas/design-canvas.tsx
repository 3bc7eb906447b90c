import { Canvas, FilterMode, Group, Image, MipmapMode } from '@shopify/react-native-skia';
import { type ReactElement, useCallback, useEffect, useState, type WheelEvent } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Magnifier } from '../../../components/magnifier';
import { Progress } from '../../../components/progress';
import { showErrorNotice } from '../../../components/use-async-action';
import { useViewport } from '../../../components/use-viewport';
import { EMPTY_CONTENT } from '../../../core/design/defaults';
import type { Design } from '../../../core/design/types';
import { createRectangleAtOrigin } from '../../../core/geometry/rectangle';
import { createViewportPoint, type Size } from '../../../core/geometry/types';
import {
  computeViewTransform,
  convertToViewportPoint,
  FITTED_CAMERA,
  moveCamera,
} from '../../../core/geometry/viewport';
import type { LightPreview } from '../../../core/paint/light-preview';
import type { PointerInput } from '../../../core/tools/pointer';
import { useEditorState } from '../editor-context';
import { useSession, useToolState } from '../session/session-context';
import { RegionHighlight } from './region-highlight';
import { SurfaceLabels } from './surface-labels';
import { ToolGuideLayer } from './tool-guide-layer';
import { useDesignImage } from './use-design-image';

/** Pixels. Limits the composite during a drag. */
const MAX_PREVIEW_EDGE = 1024;
const MAGNIFICATION = 3;
const IMAGE_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface DesignCanvasProps {
  design: Design;
  viewportSize: Size;
  showsOriginal: boolean;
  lightPreview: LightPreview;
  onToolUse: () => void;
}

export function DesignCanvas({
  design,
  viewportSize,
  showsOriginal,
  lightPreview,
  onToolUse,
}: DesignCanvasProps): ReactElement {
  const { loader, tools } = useSession();
  const previewContent = useEditorState((state) => state.previewContent);
  const selectedRegionIds = useEditorState((state) => state.selectedRegionIds);
  const guide = useToolState((state) => state.guide);
  const isToolBusy = useToolState((state) => state.isBusy);
  const content = previewContent ?? design.content;

  const camera = useSharedValue(FITTED_CAMERA);
  // React sees the camera only between gestures.
  const [settledCamera, setSettledCamera] = useState(FITTED_CAMERA);
  const settledTransform = computeViewTransform(settledCamera, design, viewportSize);
  const handlePointer = useCallback(
    (input: PointerInput) => {
      if (input.phase === 'up') onToolUse();
      void tools.handlePointer(input);
    },
    [onToolUse, tools],
  );
  const { gesture, viewTransform, groupTransform } = useViewport({
    camera,
    imageSize: design,
    viewportSize,
    onPointer: handlePointer,
    onCameraSettle: setSettledCamera,
  });

  // The composite has at least the screen's resolution. Powers of two keep a resize from redrawing it.
  const longEdge = Math.max(design.width, design.height);
  const displayedEdge = 2 ** Math.ceil(Math.log2(longEdge * settledTransform.scale * PixelRatio.get()));
  const {
    resource: image,
    error,
    isStale,
  } = useDesignImage(
    loader,
    showsOriginal ? { ...content, regions: EMPTY_CONTENT.regions } : content,
    lightPreview,
    Math.min(longEdge, displayedEdge, previewContent ? MAX_PREVIEW_EDGE : Infinity),
  );
  useEffect(() => {
    if (error) showErrorNotice(error, 'Can’t draw this design: a region’s file is missing or damaged.');
  }, [error]);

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

  const imageNode = (
    <Image image={image} rect={createRectangleAtOrigin(design)} fit="fill" sampling={IMAGE_SAMPLING} />
  );
  const guideProps = { guide, barriers: guide.barriers ?? [], viewTransform };
  const highlightedRegions = content.regions.filter(
    ({ id, visible }) => visible && selectedRegionIds.includes(id),
  );
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Design canvas"
          aria-busy={isStale || isToolBusy}
          collapsable={false}
          style={styles.fill}
          {...{ onWheel: zoomByWheel }}
        >
          <Canvas colorSpace="srgb" style={styles.fill}>
            <Group transform={groupTransform}>
              {imageNode}
              {highlightedRegions.map((region) => (
                <RegionHighlight
                  key={region.id}
                  loader={loader}
                  region={region}
                  scale={settledTransform.scale}
                  isHidden={showsOriginal}
                />
              ))}
              {!showsOriginal && <ToolGuideLayer {...guideProps} />}
            </Group>
            {guide.magnifiedPoint && (
              <Magnifier
                focus={guide.magnifiedPoint}
                fingerPosition={convertToViewportPoint(guide.magnifiedPoint, settledTransform)}
                viewportSize={viewportSize}
                scale={settledTransform.scale * MAGNIFICATION}
              >
                {imageNode}
                <ToolGuideLayer
                  {...guideProps}
                  guide={{ outline: guide.outline }}
                  magnification={MAGNIFICATION}
                />
              </Magnifier>
            )}
          </Canvas>
        </View>
      </GestureDetector>
      {!showsOriginal && (
        <SurfaceLabels
          regions={design.content.regions}
          viewTransform={viewTransform}
          viewportSize={viewportSize}
        />
      )}
      {(isToolBusy || (!image && !error)) && <Progress label={image ? 'Finding the edges' : 'Opening'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  fill: { flex: 1 },
});
