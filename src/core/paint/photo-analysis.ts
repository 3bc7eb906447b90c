import type { RgbaImage } from '../geometry/types';
import { createCellGrid, type CellGrid } from './cell-grid';
import { detectEnvironment, type Environment } from './environment';
import type { LinearColor } from './linear-color';
import type { Surface } from './surface';
import { findSurfaces, type SurfaceMap } from './surface-map';

/** What the paint model knows about a photo before any region is marked. */
export interface PhotoAnalysis extends Environment, SurfaceMap {
  readonly grid: CellGrid;
  /** Both are filled as masks reach each surface. */
  readonly albedoCache: WeakMap<Surface, LinearColor>;
  readonly mainSurfaceCache: Map<Surface, Surface>;
}

/** `image` is the photo reduced to `ANALYSIS_EDGE`. */
export function analyzePhoto(image: RgbaImage): PhotoAnalysis {
  const grid = createCellGrid(image);
  const environment = detectEnvironment(grid);
  return {
    grid,
    albedoCache: new WeakMap(),
    mainSurfaceCache: new Map(),
    ...environment,
    ...findSurfaces(grid, environment),
  };
}
