import { MathUtils, type Object3D } from 'three';

import { GRANULES } from '../materials/textures';
import { createBox } from '../modeling/boxes';
import { createGroup, createRange, insetRange, setPose } from '../modeling/part';
import { createMolding, createPrism, createRod, createTube } from '../modeling/surfaces';
import type { Material, Pair } from '../modeling/types';
import { type Bond, createCourses } from './tiling';

const SHINGLE_BOND: Bond = {
  unitSize: [0.22, 0.18],
  thickness: 0.022,
  jointWidth: 0.012,
  stagger: 'random',
  edgeRadius: 0,
  unevenness: 0.04,
  lapAngle: 0.13,
};
const GUTTER_PROFILE: Pair[] = [
  [0, -0.05],
  [0.07, -0.05],
  [0.08, -0.02],
  [0.115, 0.01],
  [0.125, 0.06],
  [0.11, 0.06],
  [0.06, -0.03],
  [0, -0.03],
];
const DECK_THICKNESS = 0.12;

export function createShingles(colorHex: string): Material {
  return {
    colorHex,
    texture: { ...GRANULES, sizeMeters: 0.6, followsGrain: true },
    roughness: 0.85,
    specular: 0.2,
    shadeVariation: 0.45,
  };
}

interface RoofStyle {
  readonly pitchDegrees: number;
  readonly shingles: Material;
  readonly trim: Material;
}

/** A shingled plane with a gutter. Its eave lies on the x axis, and it rises toward z = -run. */
export function createRoofSlope({ pitchDegrees, shingles, trim }: RoofStyle, x: Pair, run: number): Object3D {
  const pitch = MathUtils.degToRad(pitchDegrees);
  const length = run / Math.cos(pitch);
  const shingleRange: Pair = [-0.04, length + (DECK_THICKNESS + 0.02) * Math.tan(pitch)];
  const slope = createGroup(
    createBox(trim, x, [0, length], [0, DECK_THICKNESS - 0.01]),
    createBox(
      shingles,
      insetRange(x, -0.07),
      shingleRange,
      [DECK_THICKNESS - 0.01, DECK_THICKNESS + 0.005],
      0,
    ),
    setPose(createCourses(shingles, SHINGLE_BOND, insetRange(x, -0.08), shingleRange), [
      0,
      0,
      DECK_THICKNESS,
    ]),
  );
  return createGroup(
    setPose(slope, [0, 0, 0], [pitchDegrees - 90, 0, 0]),
    createBox(trim, insetRange(x, 0.005), [-0.1, 0.05], [0, 0.06]),
    setPose(createMolding(trim, GUTTER_PROFILE, insetRange(x, -0.03)), [0, 0, 0.06]),
  );
}

export interface Gable extends RoofStyle {
  readonly halfWidth: number;
  /** The height of the wall at the eaves. */
  readonly eaveHeight: number;
}

export function getRidgeHeight({ halfWidth, eaveHeight, pitchDegrees }: Gable): number {
  return eaveHeight + halfWidth * Math.tan(MathUtils.degToRad(pitchDegrees));
}

/** The horizontal extent of a gable wall at height `y`. */
export function getGableSpan(gable: Gable, y: number): Pair {
  const fraction = MathUtils.inverseLerp(getRidgeHeight(gable), gable.eaveHeight, y);
  return createRange(0, 2 * gable.halfWidth * Math.min(1, fraction));
}

/** The triangle of wall between the eaves and the ridge, with its face at z = 0. */
export function createGableWall(material: Material, gable: Gable): Object3D {
  const { halfWidth, eaveHeight } = gable;
  return createPrism(
    material,
    [
      [-halfWidth, eaveHeight],
      [halfWidth, eaveHeight],
      [0, getRidgeHeight(gable)],
    ],
    [-0.15, 0],
  );
}

/** A roof whose ridge runs from a gable wall at z = 0 to z = -depth, above x = 0. */
export function createGableRoof(gable: Gable, depth: number, overhang: number): Object3D {
  const run = gable.halfWidth + overhang;
  const pitch = MathUtils.degToRad(gable.pitchDegrees);
  const [edgeY, ridgeY] = [gable.eaveHeight - overhang * Math.tan(pitch), getRidgeHeight(gable)];
  const createRakeBoard = (offsets: Pair, z: Pair): Object3D => {
    const [lowerEdge, upperEdge] = offsets.map((offset): Pair[] => {
      const rise = offset / Math.cos(pitch);
      return [
        [-run, edgeY + rise],
        [0, ridgeY + rise],
        [run, edgeY + rise],
      ];
    });
    return createPrism(gable.trim, [...lowerEdge, ...upperEdge.reverse()], z);
  };
  return createGroup(
    [-1, 1].map((side) =>
      setPose(
        createRoofSlope(gable, createRange(0, depth + 2 * overhang), run),
        [side * run, edgeY, -depth / 2],
        side * 90,
      ),
    ),
    createRakeBoard([-0.08, 0.1], [overhang, overhang + 0.03]),
    createRakeBoard([0.05, 0.11], [overhang + 0.03, overhang + 0.06]),
    createRakeBoard([-0.14, 0.01], [0, 0.055]),
  );
}

/** A pipe down a wall at z = 0, from a gutter at y = `top` and z = `projection`. */
export function createDownspout(material: Material, x: number, top: number, projection: number): Object3D {
  const z = 0.11;
  return createGroup(
    createTube(
      material,
      [
        [x, top, projection],
        [x, top - 0.14, projection - 0.02],
        [x, top - 0.42, z + 0.03],
        [x, top - 0.62, z],
      ],
      0.04,
    ),
    createRod(material, [x, top - 0.6, z], [x, 0, z], 0.04),
    [top - 0.7, top / 2, 0.7].map((y) =>
      createBox(material, createRange(x, 0.11), createRange(y, 0.04), [0, z + 0.046], 0.01),
    ),
  );
}
