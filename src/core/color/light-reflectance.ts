import { convertHexToRgb } from './hex';
import { computeLuminance, LINEAR_BY_BYTE } from './lab';

/** The light reflectance value (LRV), 0 to 100, estimated as the color's relative luminance. */
export function estimateLightReflectance(hex: string): number {
  const [red, green, blue] = convertHexToRgb(hex).map((channel) => LINEAR_BY_BYTE[channel]);
  return Math.round(100 * computeLuminance(red, green, blue));
}
