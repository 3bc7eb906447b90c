import { convertHexToLab, type Lab } from './lab';
import { computeDeltaE2000 } from './lab-difference';

export interface ColorMatch<Color> {
  readonly color: Color;
  /** The position of `color` in the indexed list. */
  readonly index: number;
  /** CIEDE2000. */
  readonly distance: number;
}

export interface NearestColorIndex<Color> {
  /** The `count` colors nearest to `hex` (`#RRGGBB`), nearest first. Equal distances keep list order. */
  findNearest(hex: string, count: number): ColorMatch<Color>[];
}

interface IndexEntry extends Lab {
  chroma: number;
  readonly index: number;
}

/** One bucket for each integer lightness. */
const BUCKET_COUNT = 101;

// CIEDE2000 is not a metric, so the search prunes with a lower bound and not the triangle inequality:
//   ΔE00² ≥ (ΔL / S_L)² + (1 − |R_T| / 2) · (Δa² + Δb²) / S_C²
// It holds because S_H ≤ S_C and ΔC′² + ΔH′² = Δa′² + Δb² ≥ Δa² + Δb².

/** Upper bound of S_L², reached at lightness 0 and 100. */
const MAX_SQUARED_LIGHTNESS_SCALE = 3.06;
/** Upper bound of the mean C′ minus the mean C, reached near chroma 16.5. */
const MAX_CHROMA_ADJUSTMENT = 6.5;
/** Lower bound of 1 − |R_T| / 2: 1 − sin 60°, for saturated blues. */
const MIN_ROTATION_FACTOR = 0.133;
/** The same bound when both colors have b > 0, which puts their mean hue at least 95° from blue. */
const MIN_ROTATION_FACTOR_WITHOUT_BLUE = 0.999;

function createEntry(hex: string, index: number): IndexEntry {
  const entry = { l: 0, a: 0, b: 0, chroma: 0, index };
  convertHexToLab(hex, entry);
  entry.chroma = Math.sqrt(entry.a * entry.a + entry.b * entry.b);
  return entry;
}

function computeSquaredLowerBound(query: IndexEntry, entry: IndexEntry): number {
  const deltaL = entry.l - query.l;
  const deltaA = entry.a - query.a;
  const deltaB = entry.b - query.b;
  const chromaScale = 1 + 0.045 * ((entry.chroma + query.chroma) / 2 + MAX_CHROMA_ADJUSTMENT);
  const rotationFactor = entry.b > 0 && query.b > 0 ? MIN_ROTATION_FACTOR_WITHOUT_BLUE : MIN_ROTATION_FACTOR;
  return (
    (deltaL * deltaL) / MAX_SQUARED_LIGHTNESS_SCALE +
    (rotationFactor * (deltaA * deltaA + deltaB * deltaB)) / (chromaScale * chromaScale)
  );
}

/** Keeps `matches` sorted by distance, then by index, and no longer than `count`. */
function insertMatch<Color>(matches: ColorMatch<Color>[], match: ColorMatch<Color>, count: number): void {
  let position = matches.length;
  for (; position > 0; position--) {
    const previous = matches[position - 1];
    if ((previous.distance - match.distance || previous.index - match.index) < 0) break;
    matches[position] = previous;
  }
  matches[position] = match;
  if (matches.length > count) matches.pop();
}

/** Builds an exact CIEDE2000 index in linear time. Each `hex` is `#RRGGBB`. */
export function createNearestColorIndex<Color extends { readonly hex: string }>(
  colors: readonly Color[],
): NearestColorIndex<Color> {
  const buckets = Array.from({ length: BUCKET_COUNT }, (): IndexEntry[] => []);
  colors.forEach((color, index) => {
    const entry = createEntry(color.hex, index);
    buckets[Math.round(entry.l)].push(entry);
  });

  function findNearest(hex: string, count: number): ColorMatch<Color>[] {
    if (count < 1) return [];
    const query = createEntry(hex, -1);
    const queryBucketIndex = Math.round(query.l);
    const matches: ColorMatch<Color>[] = [];
    let squaredRadius = Infinity;
    // Offsets run 0, 1, −1, 2, −2, …, so each unvisited entry differs in lightness by at least |offset| − 1.
    for (let offset = 0; offset < BUCKET_COUNT; offset = offset > 0 ? -offset : 1 - offset) {
      const minDeltaL = Math.max(0, Math.abs(offset) - 1);
      if ((minDeltaL * minDeltaL) / MAX_SQUARED_LIGHTNESS_SCALE > squaredRadius) break;
      for (const entry of buckets[queryBucketIndex + offset] ?? []) {
        if (computeSquaredLowerBound(query, entry) > squaredRadius) continue;
        const distance = computeDeltaE2000(query, entry);
        if (distance * distance > squaredRadius) continue;
        insertMatch(matches, { color: colors[entry.index], index: entry.index, distance }, count);
        if (matches.length === count)
          squaredRadius = matches[count - 1].distance * matches[count - 1].distance;
      }
    }
    return matches;
  }

  return { findNearest };
}
