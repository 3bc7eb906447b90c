import type { SkImage } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type ResourceState, useSkiaResource } from '../../../components/use-skia-resource';
import { EMPTY_CONTENT } from '../../../core/design/defaults';
import type { DesignContent, Region } from '../../../core/design/types';
import type { LightPreview } from '../../../core/paint/light-preview';
import { renderDesign } from '../../../rendering/draw-design';
import type { SceneLoader } from '../../../rendering/scene-loader';

/** The regions that the composite depends on. */
export function listFinishedRegions({ regions }: DesignContent): Region[] {
  return regions.filter(({ finish }) => finish.type !== 'none');
}

/** Composites `content` on the JavaScript thread when its picture changes. The UI thread only draws the result. */
export function useDesignImage(
  loader: SceneLoader,
  content: DesignContent,
  lightPreview: LightPreview,
  maxEdge: number,
): ResourceState<SkImage> {
  const regions = useShallow(listFinishedRegions)(content);
  const { lighting } = content;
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
