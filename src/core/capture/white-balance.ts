import { convertRgbToHex } from '../color/hex';
import { convertLinearToByte } from '../color/lab';
import { convertHexToLinear } from '../paint/linear-color';

/** Linear reflectance of office paper. */
const PAPER_REFLECTANCE = 0.85;
/** Linear. A darker reference needs a gain above 8, which amplifies noise more than it corrects. */
const MIN_REFERENCE_LEVEL = 0.1;
/** Weakest over strongest linear channel. 0.2 admits a cast as strong as #FFC07C. */
const MIN_REFERENCE_CHANNEL_RATIO = 0.2;

/** False if `hex` is too dark or too saturated to be a white sheet under room light. */
export function isPlausibleWhite(hex: string): boolean {
  const channels = convertHexToLinear(hex);
  const level = Math.max(...channels);
  return level >= MIN_REFERENCE_LEVEL && Math.min(...channels) / level >= MIN_REFERENCE_CHANNEL_RATIO;
}

/**
 * Scales the linear channels of `hex` so that `whiteHex` becomes neutral. Auto exposure renders a
 * white sheet gray, so a reference darker than paper is also raised to paper.
 * `whiteHex` must pass `isPlausibleWhite`.
 */
export function applyWhiteBalance(hex: string, whiteHex: string): string {
  const white = convertHexToLinear(whiteHex);
  const neutralLevel = Math.max(PAPER_REFLECTANCE, ...white);
  const [red, green, blue] = convertHexToLinear(hex).map((channel, index) =>
    convertLinearToByte((channel * neutralLevel) / white[index]),
  );
  return convertRgbToHex([red, green, blue]);
}
