import type { Boundary } from './region-graph';
import type fittedWeights from './weights.json';

export type BoundaryWeights = typeof fittedWeights.boundary;

const { abs, log, max, min, sqrt } = Math;

/**
 * The log odds that `boundary` separates a wall from something else. The result is linear in `weights`.
 * The addend in each logarithm is the noise floor of its measurement, in log units.
 */
export function scoreBoundary(boundary: Boundary, weights: BoundaryWeights): number {
  const { first, second, length, signedLuminanceSum, signedRedBlueSum, signedGreenMagentaSum } = boundary;
  const horizontalShare = boundary.horizontalLength / length;
  const verticalShare = 1 - horizontalShare;

  const luminanceStep = min(abs(signedLuminanceSum), abs(signedLuminanceSum - boundary.signedShadingSum));
  const chromaStep = sqrt(
    signedRedBlueSum * signedRedBlueSum + signedGreenMagentaSum * signedGreenMagentaSum,
  );
  const coherentStep = (luminanceStep * (0.5 + horizontalShare) + chromaStep + boundary.ridgeSum) / length;

  const firstRedBlue = first.redBlueSum / first.area;
  const firstGreen = first.greenMagentaSum / first.area;
  const secondRedBlue = second.redBlueSum / second.area;
  const secondGreen = second.greenMagentaSum / second.area;
  const redBlueDifference = firstRedBlue - secondRedBlue;
  const greenDifference = firstGreen - secondGreen;
  const chromaDifference = sqrt(redBlueDifference * redBlueDifference + greenDifference * greenDifference);
  const saturation = sqrt(
    min(
      firstRedBlue * firstRedBlue + firstGreen * firstGreen,
      secondRedBlue * secondRedBlue + secondGreen * secondGreen,
    ),
  );

  const sharedTexture = min(
    (first.xTextureSum + first.yTextureSum) / first.area,
    (second.xTextureSum + second.yTextureSum) / second.area,
  );
  const crossTexture = max(
    (first.xTextureSum * verticalShare + first.yTextureSum * horizontalShare) / first.area,
    (second.xTextureSum * verticalShare + second.yTextureSum * horizontalShare) / second.area,
  );
  const firstStripes = first.stripeSum / first.area;
  const secondStripes = second.stripeSum / second.area;

  return (
    weights.bias +
    (weights.meanStep * boundary.logStepSum) / length +
    weights.coherentStep * log(0.005 + coherentStep) +
    weights.chromaDifference * log(0.03 + chromaDifference) +
    weights.saturation * log(0.1 + saturation) +
    (weights.line * (boundary.lineLength + 2 * boundary.horizontalLineLength)) / length +
    (weights.straightness * (abs(boundary.signedNormalXSum) + abs(boundary.signedNormalYSum))) / length +
    weights.sharedTexture * log(0.005 + sharedTexture) +
    weights.crossTexture * log(0.003 + crossTexture) +
    weights.sharedStripes * min(firstStripes, secondStripes) +
    weights.stripeDifference * abs(firstStripes - secondStripes) +
    weights.area * log(first.area * second.area)
  );
}
