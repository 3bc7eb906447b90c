import type { Lab } from './lab';

const { atan2, cos, exp, sin, sqrt } = Math;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** CIE76: the Euclidean distance in Lab. */
export function computeDeltaE76(first: Readonly<Lab>, second: Readonly<Lab>): number {
  const deltaL = first.l - second.l;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return sqrt(deltaL * deltaL + deltaA * deltaA + deltaB * deltaB);
}

/** sqrt(C^7 / (C^7 + 25^7)): 0 for a neutral color, approaching 1 for a saturated one. */
function computeChromaFactor(chroma: number): number {
  const cube = chroma * chroma * chroma;
  const seventhPower = cube * cube * chroma;
  return sqrt(seventhPower / (seventhPower + 6_103_515_625));
}

/** Degrees, 0 to 360. */
function computeHue(a: number, b: number): number {
  const hue = atan2(b, a) / RADIANS_PER_DEGREE;
  return hue < 0 ? hue + 360 : hue;
}

/** CIEDE2000 with unit parametric factors, as defined by Sharma, Wu and Dalal (2005). */
export function computeDeltaE2000(first: Readonly<Lab>, second: Readonly<Lab>): number {
  const firstB = first.b;
  const secondB = second.b;
  const unadjustedChroma =
    (sqrt(first.a * first.a + firstB * firstB) + sqrt(second.a * second.a + secondB * secondB)) / 2;
  const scaleA = 1.5 - computeChromaFactor(unadjustedChroma) / 2;
  const firstA = first.a * scaleA;
  const secondA = second.a * scaleA;
  const firstChroma = sqrt(firstA * firstA + firstB * firstB);
  const secondChroma = sqrt(secondA * secondA + secondB * secondB);
  const meanChroma = (firstChroma + secondChroma) / 2;

  // When either chroma is 0, hueTerm is 0 and the hues have no effect.
  const firstHue = computeHue(firstA, firstB);
  let deltaHue = computeHue(secondA, secondB) - firstHue;
  if (deltaHue > 180) deltaHue -= 360;
  else if (deltaHue < -180) deltaHue += 360;
  const meanHue = (firstHue + deltaHue / 2 + 360) % 360;
  const hueWeight =
    1 -
    0.17 * cos((meanHue - 30) * RADIANS_PER_DEGREE) +
    0.24 * cos(2 * meanHue * RADIANS_PER_DEGREE) +
    0.32 * cos((3 * meanHue + 6) * RADIANS_PER_DEGREE) -
    0.2 * cos((4 * meanHue - 63) * RADIANS_PER_DEGREE);
  const blueOffset = (meanHue - 275) / 25;
  const rotation =
    -2 * computeChromaFactor(meanChroma) * sin(60 * RADIANS_PER_DEGREE * exp(-blueOffset * blueOffset));

  const lightnessOffset = (first.l + second.l) / 2 - 50;
  const squaredOffset = lightnessOffset * lightnessOffset;
  const lightnessTerm = (second.l - first.l) / (1 + (0.015 * squaredOffset) / sqrt(20 + squaredOffset));
  const chromaTerm = (secondChroma - firstChroma) / (1 + 0.045 * meanChroma);
  const hueTerm =
    (2 * sqrt(firstChroma * secondChroma) * sin((deltaHue / 2) * RADIANS_PER_DEGREE)) /
    (1 + 0.015 * meanChroma * hueWeight);
  return sqrt(
    lightnessTerm * lightnessTerm +
      chromaTerm * chromaTerm +
      hueTerm * hueTerm +
      rotation * chromaTerm * hueTerm,
  );
}
