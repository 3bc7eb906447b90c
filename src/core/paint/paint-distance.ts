import { clampValue } from '../clamp';
import type { LogColor } from './linear-color';

/** The range of colors that one paint can take between light and shade. */
export interface ShadeLimits {
  /** Log ratio of the lit to the shaded color. */
  readonly maxDepth: number;
  /** Loss of warmth per unit of depth. */
  readonly maxBlueShift: number;
  /** Loss of magenta per unit of depth. */
  readonly maxGreenShift: number;
}

/** The variation within one textured material, such as brick, in even light. */
export const TEXTURE_LIMITS: ShadeLimits = { maxDepth: 0.45, maxBlueShift: 0.3, maxGreenShift: 0 };
export const DIFFUSE_LIGHT_LIMITS: ShadeLimits = {
  maxDepth: Math.log(6.5),
  maxBlueShift: 0.3,
  maxGreenShift: 0,
};
/** Under a clear sky the shade is deep, and lit by the sky and the lawn alone. */
export const SUNLIGHT_LIMITS: ShadeLimits = {
  maxDepth: Math.log(24),
  maxBlueShift: 0.7,
  maxGreenShift: 0.15,
};
/** Gain of warmth per unit of depth: light that reaches a shadow has bounced off floors and furniture. */
const MAX_WARM_SHIFT = 0.15;
/** Log units, for a neutral paint. */
const WARMTH_TOLERANCE = 0.2;
const MAGENTA_TOLERANCE = 0.08;

/** At most 1 when light and shade within `limits` can explain the difference between two colors. */
export function measurePaintDistance(first: LogColor, second: LogColor, limits: ShadeLimits): number {
  const lit = first.level >= second.level ? first : second;
  const shaded = lit === first ? second : first;
  const depth = lit.level - shaded.level;
  const warmthStep = lit.warmth - shaded.warmth;
  const warmthResidual =
    warmthStep - clampValue(warmthStep, -MAX_WARM_SHIFT * depth, limits.maxBlueShift * depth);
  const magentaStep = lit.magenta - shaded.magenta;
  const magentaResidual = magentaStep - clampValue(magentaStep, 0, limits.maxGreenShift * depth);
  const chromaDistance = Math.hypot(
    warmthResidual / WARMTH_TOLERANCE,
    magentaResidual / (MAGENTA_TOLERANCE * (1 + depth / 2)),
  );
  // Sheen and interreflection change the chromaticity of a saturated paint more than that of a neutral one.
  const sharedSaturation = Math.sqrt(Math.max(0, lit.warmth * shaded.warmth + lit.magenta * shaded.magenta));
  return Math.hypot(depth / limits.maxDepth, chromaDistance / (1 + 1.5 * sharedSaturation));
}
