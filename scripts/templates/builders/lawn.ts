import { MathUtils, type Object3D, Vector3 } from 'three';

import { SOIL } from '../materials/materials';
import { GRANULES } from '../materials/textures';
import { createBox } from '../modeling/boxes';
import { createArray, createGroup, createInstance, getMidpoint, setPose, splitRange } from '../modeling/part';
import { sampleDirection, sampleItem, sampleJitter, sampleNoise } from '../modeling/random';
import type { Material, Pair } from '../modeling/types';
import { createLeaves, getUpVector, type LeafStyle } from './leaves';

/** Clearings are accurate to this grid. */
const PATCH_SIZE = 0.5;
const TURF: Material = { colorHex: '#667F3B', texture: GRANULES, roughness: 1, specular: 0 };
/** From lush to dry. */
const GRASS_COLOR_RANGES: LeafStyle['colorHexes'][] = [
  ['#5A7F3C', '#A0B764'],
  ['#62853F', '#ACBE6C'],
  ['#6B8A42', '#B8C476'],
  ['#758F47', '#C5C982'],
];

export interface GroundArea {
  readonly x: Pair;
  readonly z: Pair;
}

function createGrassPatch(colorHexes: LeafStyle['colorHexes']): Object3D {
  const blades = createArray(210, () => {
    const tuft = new Vector3(sampleJitter(PATCH_SIZE / 2), sampleJitter(0.012), sampleJitter(PATCH_SIZE / 2));
    const lean = sampleDirection().multiplyScalar(0.5).add(getUpVector(1.4));
    return createArray(10, () => ({
      base: tuft.clone().addScaledVector(sampleDirection().setY(0), 0.035),
      direction: sampleDirection().add(lean),
      facing: sampleDirection(),
    }));
  }).flat();
  return createLeaves({ length: 0.06, width: 0.0055, colorHexes, droop: 0.2 }, blades);
}

/** Turf to the horizon, with grass blades in `area` and bare soil in `clearings`. */
export function createLawn(area: GroundArea, clearings: readonly GroundArea[]): Object3D {
  const patches = GRASS_COLOR_RANGES.map(createGrassPatch);
  const isCleared = (x: number, z: number): boolean =>
    clearings.some(
      (clearing) => x > clearing.x[0] && x < clearing.x[1] && z > clearing.z[0] && z < clearing.z[1],
    );
  const [columns, rows] = [area.x, area.z].map((range) => splitRange(range, PATCH_SIZE).map(getMidpoint));
  return createGroup(
    createBox(TURF, [-150, 150], [-0.2, 0], [-150, 150], 0),
    clearings.map(({ x, z }, index) => createBox(SOIL, x, [-0.1, 0.01 + index * 0.001], z, 0)),
    columns.flatMap((x) =>
      rows
        .filter((z) => !isCleared(x, z))
        .map((z) => {
          const dryness = 0.5 + 0.75 * sampleNoise(x * 0.45, z * 0.45, 0.5) + sampleJitter(0.12);
          const patch = createInstance(
            patches[MathUtils.clamp(Math.floor(dryness * patches.length), 0, patches.length - 1)],
          );
          patch.scale.y = 1.25 - 0.4 * dryness;
          return setPose(patch, [x, 0, z], sampleItem([0, 90, 180, 270]));
        }),
    ),
  );
}
