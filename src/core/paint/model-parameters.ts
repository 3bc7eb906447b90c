/**
 * The constants that `npm run fit:repaint` measures on path-traced repaints. Reflectances are linear
 * fractions, and illumination 1 shows a paint at exactly its swatch color. See docs/color-model.md.
 */
export const MODEL_PARAMETERS = {
  /** The colorless reflectance that an eggshell finish adds to its pigment. */
  specularReflectance: 0.017,
  /** The reflectance of the lightest wall paint, in its strongest channel. */
  maxAlbedo: 0.76,
  /** The illumination of a wall's lit part when the photo shows no white reference. */
  typicalIllumination: 0.5,
  /** The fraction of the white reference in the log albedo. `typicalIllumination` supplies the rest. */
  whiteLevelWeight: 0.9,
  /** The quantile of the brightness ratios around a wall that counts as white. */
  whiteQuantile: 0.655,
  /** The weight of a bright sample on a large object. Ceilings and doors are lit differently; trim is not. */
  largeObjectWeight: 0.24,
  /** The weight of a sample that is no brighter than the wall. */
  dimSampleWeight: 0.18,
  /** Above 1, because thin trim is blurred in the analyzed copy and baseboards lie in shade. */
  whiteRatioExponent: 1.06,
  /** The fraction of the white reference's tint that is attributed to the light. */
  whiteTintWeight: 0.42,
  /** The fraction of a near-neutral wall's own tint that is attributed to the light. */
  wallTintWeight: 0.32,
  /** The fraction of the light leaving a wall that returns to it. */
  indoorBounce: 0.7,
  outdoorBounce: 0.08,
  /** 0 when bounced light has the same shadows as direct light, 1 when it has none. */
  bounceUniformity: 0.26,
  /** How quickly the local tint of the light is discounted as the old paint's log chroma grows. */
  tintFalloff: 1.5,
  /** The fraction of a black wall's log contrast that is sheen rather than shading. */
  sheenContrast: 0.46,
};
