import type { SkImage } from '@shopify/react-native-skia';
import { useCallback } from 'react';

import { type ResourceState, useSkiaResource } from '../../../components/use-skia-resource';
import { EMPTY_CONTENT } from '../../../core/design/defaults';
import type { DesignContent } from '../../../core/design/types';
import type { LightPreview } from '../../../core/paint/light-preview';
import { renderDesign } from '../../../rendering/draw-design';
import type { SceneLoader } from '../../../rendering/scene-loader';

/** Composites `content` on the JavaScript thread when its picture changes. The UI thread only draws the result. */
export function useDesignImage(
  loader: SceneLoader,
  { regions, lighting }: DesignContent,
  lightPreview: LightPreview,
  maxEdge: number,
): ResourceState<SkImage> {
  return useSkiaResource(
    useCallback(
      async () =>
        renderDesign(
          await loader.loadScene({ ...EMPTY_CONTENT, regions, lighting }, { lightPreview }),
          maxEdge,
        ),
      [lightPreview, lighting, loader, maxEdge, regions],
    ),
  );
}
