import { Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement, useCallback, useEffect, useState } from 'react';

import { useSkiaResource } from '../../../components/use-skia-resource';
import type { RegionMask } from '../../../core/design/types';
import type { SceneLoader } from '../../../rendering/scene-loader';
import { recordSelectionHighlight } from './selection-highlight';

const PAINTED_OUTLINE_MILLISECONDS = 900;

interface RegionHighlightProps {
  loader: SceneLoader;
  mask: RegionMask;
  hasFinish: boolean;
  /** Viewport units per image pixel. */
  scale: number;
  isHidden: boolean;
  /** Called once the highlight is that of `mask`. */
  onDraw?: (mask: RegionMask) => void;
}

/** A Skia node that marks a selected region. On a finish it shows only briefly, so that the edges can be judged. */
export const RegionHighlight = memo(function RegionHighlight({
  loader,
  mask,
  hasFinish,
  scale,
  isHidden,
  onDraw,
}: RegionHighlightProps): ReactElement | null {
  const [atMaskChange, setAtMaskChange] = useState({ mask, hasFinish });
  const [expiredMask, setExpiredMask] = useState<RegionMask | null>(null);
  if (atMaskChange.mask !== mask) setAtMaskChange({ mask, hasFinish });
  else if (atMaskChange.hasFinish !== hasFinish && expiredMask !== mask) setExpiredMask(mask);

  useEffect(() => {
    if (!hasFinish) return undefined;
    const timer = setTimeout(() => setExpiredMask(mask), PAINTED_OUTLINE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [hasFinish, mask]);

  // After Remove paint only the outline remains, and the wall looks as photographed.
  const isFilled = !hasFinish && expiredMask !== mask;
  const isVisible = !hasFinish || expiredMask !== mask;
  const { resource: picture, isStale } = useSkiaResource(
    useCallback(async () => {
      const rasterMask = isVisible ? await loader.getMask(mask) : null;
      return rasterMask && recordSelectionHighlight(rasterMask, scale, isFilled);
    }, [isFilled, isVisible, loader, mask, scale]),
  );
  useEffect(() => {
    if (!isStale) onDraw?.(mask);
  }, [isStale, mask, onDraw]);
  return isVisible && !isHidden && picture ? <Picture picture={picture} /> : null;
});
