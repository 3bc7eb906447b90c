import type { Object3D } from 'three';

import { createBox, getSolidSpans, type Opening } from '../modeling/boxes';
import { createGroup, getMidpoint, insetRange, setPose, splitRange } from '../modeling/part';
import { sampleJitter, sampleRange } from '../modeling/random';
import type { Material, Pair } from '../modeling/types';

export interface Bond {
  readonly unitSize: Pair;
  readonly thickness: number;
  readonly jointWidth: number;
  /** The shift between courses as a fraction of a unit's length. */
  readonly stagger: number | 'random';
  readonly edgeRadius: number;
  /** The largest random tilt of a unit in radians. */
  readonly unevenness: number;
  /** Tilts each unit's lower edge outward, in radians, as on siding and shingles. */
  readonly lapAngle?: number;
}

/** Courses of tiles, bricks, boards or shingles on a wall at z = 0. `x` may depend on the course's height. */
export function createCourses(
  material: Material,
  bond: Bond,
  x: Pair | ((y: number) => Pair),
  y: Pair,
  openings: readonly Opening[] = [],
): Object3D {
  const [unitLength, unitHeight] = bond.unitSize;
  const units: Object3D[] = [];
  splitRange(y, unitHeight).forEach((course, courseIndex) => {
    const centerY = getMidpoint(course);
    const shift = unitLength * (bond.stagger === 'random' ? sampleRange(0, 1) : bond.stagger * courseIndex);
    for (const [start, end] of getSolidSpans(typeof x === 'function' ? x(centerY) : x, centerY, openings)) {
      for (
        let left = shift + Math.floor((start - shift) / unitLength) * unitLength;
        left < end;
        left += unitLength
      ) {
        const span: Pair = [Math.max(left + bond.jointWidth, start), Math.min(left + unitLength, end)];
        if (span[1] - span[0] < 0.005) continue;
        const unit = createBox(
          material,
          span,
          insetRange(course, bond.jointWidth / 2),
          [0, bond.thickness],
          bond.edgeRadius,
        );
        unit.rotation.set(
          sampleJitter(bond.unevenness) - (bond.lapAngle ?? 0),
          sampleJitter(bond.unevenness),
          0,
        );
        units.push(unit);
      }
    }
  });
  return createGroup(units);
}

/** Courses that run along x, with their top at y = 0, set in `jointMaterial`. */
export function createPaving(
  material: Material,
  jointMaterial: Material,
  bond: Bond,
  x: Pair,
  z: Pair,
): Object3D {
  return createGroup(
    setPose(createCourses(material, bond, x, [-z[1], -z[0]]), [0, -bond.thickness, 0], [-90, 0, 0]),
    createBox(jointMaterial, insetRange(x, 0.002), [-0.1, -bond.thickness / 6], insetRange(z, 0.002), 0),
  );
}

/** Herringbone parquet with its top at y = 0 that covers at least `x` by `z`. */
export function createHerringboneFloor(wood: Material, x: Pair, z: Pair): Object3D {
  const [length, width] = [0.6, 0.1];
  const blocks: Object3D[] = [];
  for (let column = 0; x[0] + (column - 1) * length * Math.SQRT1_2 < x[1]; column++) {
    for (
      let centerZ = z[0] - 0.3 + (column % 2) * width * Math.SQRT1_2;
      centerZ < z[1];
      centerZ += width * Math.SQRT2
    ) {
      const block = createBox(wood, [-length / 2, length / 2], [-0.02, 0], [-width / 2, width / 2], 0.0016);
      blocks.push(setPose(block, [x[0] + column * length * Math.SQRT1_2, 0, centerZ], column % 2 ? 45 : -45));
    }
  }
  return createGroup(blocks);
}

export const FLOORBOARD_BOND: Bond = {
  unitSize: [1.7, 0.17],
  thickness: 0.02,
  jointWidth: 0.001,
  stagger: 'random',
  edgeRadius: 0.0015,
  unevenness: 0,
};
