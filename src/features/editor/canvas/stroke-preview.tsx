import { ImageShader, Path } from '@shopify/react-native-skia';
import { type ReactElement, useState } from 'react';

import { useSkiaResource } from '../../../components/use-skia-resource';
import type { DesignContent, MaskOperation, Region, StrokeShape } from '../../../core/design/types';
import { createRectangleAtOrigin } from '../../../core/geometry/rectangle';
import type { LightPreview } from '../../../core/paint/light-preview';
import { getImageSize } from '../../../rendering/image-sampling';
import type { SceneLoader } from '../../../rendering/scene-loader';
import { renderStrokeResult } from './render-stroke-result';
import { formatSvgPath } from './svg-path';

interface StrokePreviewProps {
  loader: SceneLoader;
  content: DesignContent;
  lightPreview: LightPreview;
  maxEdge: number;
  region: Region;
  operation: MaskOperation;
  /** The only prop that may change after mounting. */
  stroke: StrokeShape;
}

/**
 * A Skia node that shows the effect of an Eraser or Brush stroke in progress. It renders the result once
 * and reveals it through the stroke, so a pointer move rasterizes and composites nothing.
 */
export function StrokePreview({
  loader,
  content,
  lightPreview,
  maxEdge,
  region,
  operation,
  stroke,
}: StrokePreviewProps): ReactElement | null {
  const [createImage] = useState(() => async () => {
    const mask = await loader.getMask(region.mask);
    return renderStrokeResult(await loader.loadScene(content, { lightPreview }), mask, operation, maxEdge);
  });
  const { resource: image } = useSkiaResource(createImage);
  if (!image) return null;
  return (
    <Path
      path={formatSvgPath(stroke.points, false)}
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
      strokeWidth={2 * stroke.radius}
    >
      <ImageShader image={image} rect={createRectangleAtOrigin(getImageSize(loader.photo))} fit="fill" />
    </Path>
  );
}
