import { getContrastGain } from './log-color-image';
import type { Boundary } from './region-graph';
import type fittedWeights from './weights.json';

export type BoundaryWeights = typeof fittedWeights.boundary;

// Measured with `npm run evaluate:selection`.
/** Log units of the faintest visible step on a smooth surface. */
const VISIBLE_STEP = 0.03;
/** The growth of VISIBLE_STEP for each log unit of texture. */
const TEXTURE_MASKING = 3;
/** The same for each log unit of the shading step. */
const SHADING_MASKING = 0.7;

const { abs, exp, log, max, min, sqrt } = Math;

/** The part of the step that has the same sign along the whole boundary, less smooth shading. */
function measureCoherentStep(boundary: Boundary): number {
  const { length, signedLuminanceSum, signedRedBlueSum, signedGreenMagentaSum } = boundary;
  const luminanceStep = min(abs(signedLuminanceSum), abs(signedLuminanceSum - boundary.signedShadingSum));
  const chromaStep = sqrt(
    signedRedBlueSum * signedRedBlueSum + signedGreenMagentaSum * signedGreenMagentaSum,
  );
  // A vertical luminance edge is often a shadow or a corner, which corners.ts handles.
  return (
    (luminanceStep * (0.5 + boundary.horizontalLength / length) + chromaStep + boundary.ridgeSum) / length
  );
}

function measureSharedTexture({ first, second }: Boundary): number {
  return min(
    (first.xTextureSum + first.yTextureSum) / first.area,
    (second.xTextureSum + second.yTextureSum) / second.area,
  );
}

/** Stores in `boundary`, which lies between two superpixels, the number of cracks whose step is lost in the texture around it. */
export function measureInvisibleLengths(boundary: Boundary): void {
  // The steep ramp of a soft shadow or of a lamp's glow hides a step, as texture does.
  const masking =
    TEXTURE_MASKING * measureSharedTexture(boundary) +
    (SHADING_MASKING * abs(boundary.signedShadingSum)) / boundary.length;
  const contrast = measureCoherentStep(boundary) / (VISIBLE_STEP + masking);
  const invisibleFraction = (1 - boundary.lineLength / boundary.length) * exp(-contrast * contrast);
  // A horizontal crack counts half, because a ceiling line or the top of a sofa can fade completely.
  boundary.invisibleLength = invisibleFraction * (boundary.length - boundary.horizontalLength / 2);
  boundary.invisibleVerticalLength = invisibleFraction * (boundary.length - boundary.horizontalLength);
}

/**
 * The log odds that `boundary` separates a wall from something else. The result is linear in `weights`.
 * Each addend to a measurement is its noise floor, in log units.
 */
export function scoreBoundary(boundary: Boundary, weights: BoundaryWeights): number {
  const { first, second, length } = boundary;
  const horizontalFraction = boundary.horizontalLength / length;
  const verticalFraction = 1 - horizontalFraction;
  const horizontalLineFraction = boundary.horizontalLineLength / length;
  const verticalLineFraction = boundary.lineLength / length - horizontalLineFraction;

  const firstRedBlue = first.redBlueSum / first.area;
  const firstGreen = first.greenMagentaSum / first.area;
  const secondRedBlue = second.redBlueSum / second.area;
  const secondGreen = second.greenMagentaSum / second.area;
  const firstGain = getContrastGain(first.luminanceSum / first.area);
  const secondGain = getContrastGain(second.luminanceSum / second.area);
  const redBlueDifference = firstGain * firstRedBlue - secondGain * secondRedBlue;
  const greenDifference = firstGain * firstGreen - secondGain * secondGreen;
  const chromaDifference =
    (2 * sqrt(redBlueDifference * redBlueDifference + greenDifference * greenDifference)) /
    (firstGain + secondGain);
  const saturation = sqrt(
    min(
      firstRedBlue * firstRedBlue + firstGreen * firstGreen,
      secondRedBlue * secondRedBlue + secondGreen * secondGreen,
    ),
  );

  const crossTexture = max(
    (first.xTextureSum * verticalFraction + first.yTextureSum * horizontalFraction) / first.area,
    (second.xTextureSum * verticalFraction + second.yTextureSum * horizontalFraction) / second.area,
  );
  const firstStripes = first.stripeSum / first.area;
  const secondStripes = second.stripeSum / second.area;

  return (
    weights.bias +
    (weights.meanStep * boundary.logStepSum) / length +
    (weights.invisibility * boundary.invisibleLength) / length +
    (weights.horizontalLine * horizontalLineFraction * 0.015) / (0.015 + crossTexture) +
    (weights.straightness * (abs(boundary.signedNormalXSum) + abs(boundary.signedNormalYSum))) / length +
    weights.chromaDifference * log(0.03 + chromaDifference) +
    weights.saturation * log(0.1 + saturation) +
    weights.sharedTexture * log(0.005 + measureSharedTexture(boundary)) +
    weights.crossTexture * log(0.003 + crossTexture) +
    weights.sharedStripes * min(firstStripes, secondStripes) +
    weights.stripeEnd * max(firstStripes, secondStripes) * (verticalFraction + verticalLineFraction) +
    weights.area * log(first.area * second.area)
  );
}
