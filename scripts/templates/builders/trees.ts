import { MathUtils, type Object3D, Vector3 } from 'three';

import { GRANULES } from '../materials/textures';
import { createArray, createGroup, createInstance, setPose } from '../modeling/part';
import { sampleDirection, sampleRange } from '../modeling/random';
import { createSpline, createTube } from '../modeling/surfaces';
import type { Material, Triple } from '../modeling/types';
import { createLeaves, getUpVector, type Leaf, type LeafStyle } from './leaves';

const BARK: Material = { colorHex: '#75644F', texture: GRANULES, roughness: 0.9, specular: 0.1 };
const GOLDEN_ANGLE = 2.39996;

interface BranchStyle {
  /** The number of side branches per branch, for each generation. */
  readonly childCounts: readonly number[];
  /** The fraction of the first branch that has no side branches or leaves. */
  readonly bareFraction: number;
  readonly childLengthRatio: number;
  readonly leavesPerTwig: number;
  /** The largest distance from a leaf to its twig. */
  readonly leafScatter: number;
  readonly leafStyle: LeafStyle;
}

/** A recursively branching plant whose trunk runs from the origin to about `tip`. */
export function createBranchingPlant(style: BranchStyle, tip: Triple, trunkRadius: number): Object3D {
  const branches: Object3D[] = [];
  const leaves: Leaf[] = [];
  const growBranch = (start: Vector3, axis: Vector3, radius: number, generation: number): void => {
    const length = axis.length();
    const points = createArray(4, (index) =>
      start
        .clone()
        .addScaledVector(axis, index / 3)
        .addScaledVector(sampleDirection(), index === 0 ? 0 : length * (generation === 0 ? 0.025 : 0.06))
        .add(getUpVector(length * 0.015 * index ** 2))
        .toArray(),
    );
    const spline = createSpline(points);
    const bareFraction = generation === 0 ? style.bareFraction : 0.25;
    branches.push(createTube(BARK, points, radius, radius * 0.4));
    const isTwig = generation === style.childCounts.length;
    const count = isTwig ? style.leavesPerTwig : style.childCounts[generation];
    const outward = axis.clone().cross(sampleDirection()).normalize();
    for (let index = 1; index <= count; index++) {
      const fraction = MathUtils.lerp(bareFraction, 1, index / count);
      const [base, tangent] = [spline.getPoint(fraction), spline.getTangent(fraction)];
      outward.applyAxisAngle(tangent, GOLDEN_ANGLE);
      const direction = tangent.addScaledVector(outward, index === count ? 0.3 : 1.9 - 1.1 * (index / count));
      if (isTwig) {
        leaves.push({
          base: base.addScaledVector(sampleDirection(), style.leafScatter * Math.sqrt(sampleRange(0, 1))),
          direction,
        });
      } else {
        const childLength =
          length * style.childLengthRatio * (index === count ? 0.75 : sampleRange(0.8, 1.2));
        growBranch(base, direction.setLength(childLength), radius * 0.42, generation + 1);
      }
    }
  };
  growBranch(new Vector3(), new Vector3(...tip), trunkRadius, 0);
  return createGroup(branches, createLeaves(style.leafStyle, leaves));
}

/** A broadleaf tree about 9 m high. */
export function createShadeTree(colorHexes: LeafStyle['colorHexes'] = ['#68874C', '#ADBC70']): Object3D {
  const style: BranchStyle = {
    childCounts: [12, 8, 7],
    bareFraction: 0.4,
    childLengthRatio: 0.5,
    leavesPerTwig: 200,
    leafScatter: 0.22,
    leafStyle: { length: 0.09, width: 0.056, colorHexes, droop: 0.25 },
  };
  return createBranchingPlant(style, [0, 4.8, 0], 0.19);
}

/** Trees of two species at `sites`, each [x, z, scale]. */
export function createGrove(sites: readonly Triple[]): Object3D {
  const prototypes = [createShadeTree(), createShadeTree(['#5A7850', '#94AA6E'])];
  return createGroup(
    sites.map(([x, z, scale], index) =>
      setPose(createInstance(prototypes[index % 2]), [x, -scale, z], sampleRange(0, 360), scale),
    ),
  );
}
