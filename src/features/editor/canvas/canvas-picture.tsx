import { Canvas, Group, Image } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Magnifier } from '../../../components/magnifier';
import { showErrorNotice } from '../../../components/notices';
import { Progress } from '../../../components/progress';
import type { Viewport } from '../../../components/use-viewport';
import { EMPTY_CONTENT } from '../../../core/design/defaults';
import type { Design, RegionMask } from '../../../core/design/types';
import { createRectangleAtOrigin } from '../../../core/geometry/rectangle';
import type { Size } from '../../../core/geometry/types';
import { type Camera, computeViewTransform, convertToViewportPoint } from '../../../core/geometry/viewport';
import type { LightPreview } from '../../../core/paint/light-preview';
import type { ToolGuide } from '../../../core/tools/types';
import { useEditorState } from '../editor-context';
import { useSession, useToolState } from '../session/session-context';
import { computeCompositeEdge } from './composite-size';
import { RegionHighlight } from './region-highlight';
import { StrokePreview } from './stroke-preview';
import { ToolGuideLayer } from './tool-guide-layer';
import { listFinishedRegions, useDesignImage } from './use-design-image';

/** Pixels. Limits the composite during a drag. */
const MAX_PREVIEW_EDGE = 1024;
const MAGNIFICATION = 3;

export interface PictureProps {
  design: Design;
  viewportSize: Size;
  showsOriginal: boolean;
  lightPreview: LightPreview;
}

interface CanvasPictureProps extends PictureProps {
  viewport: Viewport;
  /** The camera at the end of the last pan or zoom. */
  settledCamera: Camera;
}

/** Returns `guide`, or the guide of a finished stroke for as long as the picture lacks that stroke. */
function useStrokeGuide(guide: ToolGuide, isPictureStale: boolean): ToolGuide {
  const [strokeGuide, setStrokeGuide] = useState(guide);
  const needsUpdate = guide.stroke ? guide !== strokeGuide : strokeGuide.stroke && !isPictureStale;
  if (needsUpdate) setStrokeGuide(guide);
  return strokeGuide;
}

/** Draws the design, the selection and the tool's guide. Nothing else renders on a pointer move. */
export function CanvasPicture({
  design,
  viewportSize,
  showsOriginal,
  lightPreview,
  viewport: { viewTransform, groupTransform },
  settledCamera,
}: CanvasPictureProps): ReactElement {
  const { loader } = useSession();
  const content = useEditorState((state) => state.previewContent) ?? design.content;
  const selectedRegionIds = useEditorState((state) => state.selectedRegionIds);
  const guide = useToolState((state) => state.guide);
  const isToolBusy = useToolState((state) => state.isBusy);

  const settledTransform = computeViewTransform(settledCamera, design, viewportSize);
  const previewsFinish =
    !shallow(listFinishedRegions(content), listFinishedRegions(design.content)) ||
    content.lighting !== design.content.lighting;
  const maxEdge = Math.min(
    computeCompositeEdge(design, viewportSize, settledCamera.zoom, PixelRatio.get()),
    previewsFinish ? MAX_PREVIEW_EDGE : Infinity,
  );
  const shownContent = showsOriginal ? { ...content, regions: EMPTY_CONTENT.regions } : content;
  const { resource: image, error, isStale } = useDesignImage(loader, shownContent, lightPreview, maxEdge);
  useEffect(() => {
    if (error) showErrorNotice(error, 'Can’t draw this design: a region’s file is missing or damaged.');
  }, [error]);

  const highlightedRegions = selectedRegionIds.flatMap((regionId) =>
    content.regions.filter(({ id, visible }) => visible && id === regionId),
  );
  const activeRegion = highlightedRegions.at(-1);
  const [highlightedMask, setHighlightedMask] = useState<RegionMask | null>(null);
  const isPictureStale = isStale || (activeRegion !== undefined && activeRegion.mask !== highlightedMask);
  const { stroke, strokeOperation } = useStrokeGuide(guide, isPictureStale);
  // The guide's own tint shows what the Brush adds to an unpainted region.
  const showsStrokeResult =
    stroke &&
    activeRegion &&
    (strokeOperation === 'subtract' || (strokeOperation && activeRegion.finish.type !== 'none'));
  const strokeTip = guide.stroke && { ...guide.stroke, points: guide.stroke.points.slice(-1) };

  // The composite is close to its displayed size, so mipmaps would only cost time and memory.
  const imageNode = <Image image={image} rect={createRectangleAtOrigin(design)} fit="fill" />;
  const guideProps = { barriers: guide.barriers ?? [], viewTransform };
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Design canvas"
        aria-busy={isPictureStale || isToolBusy}
        style={styles.fill}
      >
        <Canvas colorSpace="srgb" style={styles.fill}>
          <Group transform={groupTransform}>
            {imageNode}
            {highlightedRegions.map((region) => (
              <RegionHighlight
                key={region.id}
                loader={loader}
                mask={region.mask}
                hasFinish={region.finish.type !== 'none'}
                scale={settledTransform.scale}
                isHidden={showsOriginal}
                onDraw={region === activeRegion ? setHighlightedMask : undefined}
              />
            ))}
            {showsStrokeResult && !showsOriginal && (
              <StrokePreview
                loader={loader}
                content={content}
                lightPreview={lightPreview}
                maxEdge={maxEdge}
                region={activeRegion}
                operation={strokeOperation}
                stroke={stroke}
              />
            )}
            {!showsOriginal && (
              <ToolGuideLayer {...guideProps} guide={showsStrokeResult ? { stroke: strokeTip } : guide} />
            )}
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
      {(isToolBusy || (!image && !error)) && <Progress label={image ? 'Finding the edges' : 'Opening'} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
