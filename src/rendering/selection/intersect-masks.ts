import { BlendMode, Skia } from '@shopify/react-native-skia';

import { runInDisposalScope } from '../disposal-scope';
import { createImageShader } from '../image-sampling';
import { createRasterMask, renderCoverage, type RasterMask } from '../raster-mask';
import { fillWithShader } from '../runtime-effect';

/** Pixels between the samples of the area estimate. A prime, so that they do not line up in columns. */
const AREA_SAMPLE_STRIDE = 31;

/**
 * Multiplies `inner` by `outer`, whose bounds contain those of `inner`. `coveredArea` is an estimate in
 * image pixels. The caller disposes the result's image.
 */
export function intersectMasks(
  inner: RasterMask,
  outer: RasterMask,
): { mask: RasterMask; coveredArea: number } {
  const { bounds } = inner;
  const coverage = runInDisposalScope((track) =>
    renderCoverage(bounds, (canvas) => {
      const [innerShader, outerShader] = [inner, outer].map((mask) =>
        track(createImageShader(mask.image, mask.bounds)),
      );
      canvas.translate(-bounds.x, -bounds.y);
      fillWithShader(canvas, track(Skia.Shader.MakeBlend(BlendMode.SrcIn, innerShader, outerShader)));
    }),
  );
  let coverageSum = 0;
  for (let index = 0; index < coverage.length; index += AREA_SAMPLE_STRIDE) coverageSum += coverage[index];
  return {
    mask: createRasterMask(coverage, bounds, bounds),
    coveredArea: (coverageSum * AREA_SAMPLE_STRIDE) / 255,
  };
}
