import { createPiece, type Layout } from './layouts';
import { drawUniform, euclideanModulo } from './math';

interface Site {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
}

function wrapDifference(difference: number, tileSize: number): number {
  return difference - Math.round(difference / tileSize) * tileSize;
}

/** Packs ellipses of `aspectRatio` without overlap, from `maximumRadius` down to `minimumRadius` in width. */
export function scatterSites(
  tileSize: number,
  minimumRadius: number,
  maximumRadius: number,
  aspectRatio = 1,
  attemptDensity = 1.5,
): Site[] {
  const sites: Site[] = [];
  const attemptCount = (tileSize / minimumRadius) ** 2 * aspectRatio * attemptDensity;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const radius = Math.min(maximumRadius, minimumRadius * ((attempt + 1) / attemptCount) ** -0.27);
    const x = drawUniform(0, tileSize);
    const y = drawUniform(0, tileSize);
    const hasOverlap = sites.some(
      (site) =>
        wrapDifference(site.x - x, tileSize) ** 2 +
          (wrapDifference(site.y - y, tileSize) * aspectRatio) ** 2 <
        (site.radius + radius) ** 2,
    );
    if (!hasOverlap) sites.push({ x, y, radius });
  }
  return sites;
}

const CANDIDATE_COUNT = 12;

/** The periodic power diagram of `sites`: a larger site takes a larger cell. `rounding` blunts the corners. */
export function createVoronoiLayout(
  tileSize: number,
  sites: readonly Site[],
  { aspectRatio = 1, rounding = 0.01 } = {},
): Layout {
  const pieces = sites.map(createPiece);
  const bucketsPerSide = Math.min(96, Math.ceil(Math.sqrt(sites.length) * 3));
  const bucketSize = tileSize / bucketsPerSide;
  const verticalWeight = aspectRatio * aspectRatio;
  const searchRadius = (4 * tileSize * Math.max(aspectRatio, 1)) / Math.sqrt(sites.length);

  function computePower(site: Site, x: number, y: number): number {
    return (
      (site.x - x) * (site.x - x) + (site.y - y) * (site.y - y) * verticalWeight - site.radius * site.radius
    );
  }

  const buckets = Array.from({ length: bucketsPerSide ** 2 }, (_, bucketIndex) => {
    const centerX = ((bucketIndex % bucketsPerSide) + 0.5) * bucketSize;
    const centerY = (Math.floor(bucketIndex / bucketsPerSide) + 0.5) * bucketSize;
    const candidates = [];
    for (let index = 0; index < sites.length; index++) {
      const { x, y, radius } = sites[index];
      const deltaX = wrapDifference(x - centerX, tileSize);
      const deltaY = wrapDifference(y - centerY, tileSize);
      if (Math.max(Math.abs(deltaX), Math.abs(deltaY)) > searchRadius + radius) continue;
      candidates.push({ x: centerX + deltaX, y: centerY + deltaY, radius, piece: pieces[index] });
    }
    return candidates
      .sort((first, second) => computePower(first, centerX, centerY) - computePower(second, centerX, centerY))
      .slice(0, CANDIDATE_COUNT);
  });

  return (unwrappedX, unwrappedY) => {
    const x = euclideanModulo(unwrappedX, tileSize);
    const y = euclideanModulo(unwrappedY, tileSize);
    const bucketRow = Math.min(Math.floor(y / bucketSize), bucketsPerSide - 1);
    const candidates =
      buckets[bucketRow * bucketsPerSide + Math.min(Math.floor(x / bucketSize), bucketsPerSide - 1)];
    let nearest = candidates[0];
    let nearestPower = Infinity;
    for (const site of candidates) {
      const power = computePower(site, x, y);
      if (power >= nearestPower) continue;
      nearest = site;
      nearestPower = power;
    }
    let edgeDistance = tileSize;
    for (const site of candidates) {
      if (site === nearest) continue;
      const gradient =
        2 * Math.sqrt((site.x - nearest.x) ** 2 + ((site.y - nearest.y) * verticalWeight) ** 2);
      const distance = (computePower(site, x, y) - nearestPower) / gradient;
      const overlap = Math.max(rounding - Math.abs(edgeDistance - distance), 0);
      edgeDistance = Math.min(edgeDistance, distance) - (overlap * overlap) / (4 * rounding);
    }
    const width = 2 * nearest.radius;
    const { piece } = nearest;
    return {
      piece,
      localX: x - nearest.x,
      localY: y - nearest.y,
      width,
      height: width / aspectRatio,
      edgeDistance,
    };
  };
}
