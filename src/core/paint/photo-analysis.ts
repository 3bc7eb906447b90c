import type { RgbaImage } from '../geometry/types';
import { createCellGrid, type CellGrid } from './cell-grid';
import type { LinearColor } from './linear-color';
import { estimateOutdoorLikelihood, hasClearSky } from './outdoor-cues';
import { DIFFUSE_LIGHT_LIMITS, SUNLIGHT_LIMITS, type ShadeLimits } from './paint-distance';
import { findSurfaces, type Surface, type SurfaceMap } from './surfaces';

/** What the paint model knows about a photo before any region is marked. */
export interface PhotoAnalysis extends SurfaceMap {
  readonly grid: CellGrid;
  readonly isSunny: boolean;
  /** From 0 for a room to 1 for a facade. */
  readonly outdoorLikelihood: number;
  readonly shadeLimits: ShadeLimits;
  /** Filled as masks reach each surface. */
  readonly albedoCache: WeakMap<Surface, LinearColor>;
}

/** `image` is the photo reduced to `ANALYSIS_EDGE`. */
export function analyzePhoto(image: RgbaImage): PhotoAnalysis {
  const grid = createCellGrid(image);
  const isSunny = hasClearSky(grid);
  const shadeLimits = isSunny ? SUNLIGHT_LIMITS : DIFFUSE_LIGHT_LIMITS;
  const outdoorLikelihood = estimateOutdoorLikelihood(grid);
  return {
    grid,
    isSunny,
    outdoorLikelihood,
    shadeLimits,
    albedoCache: new WeakMap(),
    ...findSurfaces(grid, shadeLimits),
  };
}
