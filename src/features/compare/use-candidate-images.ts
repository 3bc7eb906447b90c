import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { showErrorNotice } from '../../components/notices';
import { useSkiaResource } from '../../components/use-skia-resource';
import type { Size } from '../../core/geometry/types';
import { type Camera, computeViewTransform } from '../../core/geometry/viewport';
import type { Candidate } from '../../core/handover/comparison';
import { renderDesign } from '../../rendering/draw-design';
import type { SceneLoader } from '../../rendering/scene-loader';
import { useSession } from '../editor/session/session-context';

export interface ComparisonViewProps {
  /** Memoized. */
  candidates: readonly Candidate[];
  imageSize: Size;
  /** The space that the view may fill. */
  bounds: Size;
  camera: SharedValue<Camera>;
  /** The value of `camera` at the end of the last gesture. */
  settledCamera: Camera;
  onCameraSettle: (camera: Camera) => void;
}

class ImageMap extends Map<string, SkImage> {
  dispose(): void {
    for (const image of this.values()) image.dispose();
  }
}

async function renderCandidates(
  loader: SceneLoader,
  candidates: readonly Candidate[],
  maxEdge: number,
): Promise<ImageMap> {
  const imageById = new ImageMap();
  try {
    for (const { id, content } of candidates)
      imageById.set(id, renderDesign(await loader.loadScene(content), maxEdge));
    return imageById;
  } catch (error) {
    imageById.dispose();
    throw error;
  }
}

/** Renders each candidate on the JavaScript thread, at no less than the resolution at which it is shown. */
export function useCandidateImages(
  { candidates, imageSize, settledCamera }: ComparisonViewProps,
  viewportSize: Size,
): { imageById: ReadonlyMap<string, SkImage> | null; isStale: boolean } {
  const { loader } = useSession();
  const longEdge = Math.max(imageSize.width, imageSize.height);
  const displayedEdge =
    longEdge * computeViewTransform(settledCamera, imageSize, viewportSize).scale * PixelRatio.get();
  // The resolution only grows, so zooming out renders nothing.
  const requiredEdge = Math.min(longEdge, 2 ** Math.ceil(Math.log2(displayedEdge)));
  const [maxEdge, setMaxEdge] = useState(requiredEdge);
  if (requiredEdge > maxEdge) setMaxEdge(requiredEdge);

  const { resource, error, isStale } = useSkiaResource(
    useCallback(() => renderCandidates(loader, candidates, maxEdge), [candidates, loader, maxEdge]),
  );
  useEffect(() => {
    if (error) showErrorNotice(error, 'Can’t draw these options: a region’s file is missing or damaged.');
  }, [error]);
  return { imageById: resource, isStale };
}
