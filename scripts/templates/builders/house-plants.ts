import { type Object3D, Vector3 } from 'three';

import { SOIL } from '../materials/materials';
import { createArray, createGroup, setPose } from '../modeling/part';
import { sampleDirection, sampleRange } from '../modeling/random';
import { createDisc, createLathe, createSpline } from '../modeling/surfaces';
import type { Material, Pair } from '../modeling/types';
import { createLeaves, type LeafStyle } from './leaves';
import { createBranchingPlant } from './trees';

export function createPottedPlant(
  material: Material,
  radius: number,
  height: number,
  plant: Object3D,
): Object3D {
  const profile: Pair[] = [
    [0.55, 0],
    [0.72, 0.04],
    [0.95, 0.45],
    [1, 0.85],
    [0.99, 0.98],
    [0.95, 1],
    [0.91, 0.97],
    [0.9, 0.8],
  ];
  return createGroup(
    createLathe(
      material,
      profile.map(([x, y]) => [x * radius, y * height]),
    ),
    createDisc(SOIL, radius * 0.91, [height * 0.8, height * 0.88]),
    setPose(plant, [0, height * 0.85, 0]),
  );
}

export function createOliveTree(height: number): Object3D {
  const leafStyle: LeafStyle = {
    length: 0.075,
    width: 0.02,
    colorHexes: ['#465B35', '#8A9A6C'],
    segmentCount: 4,
    droop: 0.2,
  };
  const style = {
    childCounts: [8, 4, 3],
    bareFraction: 0.48,
    childLengthRatio: 0.42,
    leavesPerTwig: 15,
    leafScatter: 0.025,
    leafStyle,
  };
  const tree = createBranchingPlant(style, [0.02, height * 0.56, 0], 0.019);
  tree.scale.set(0.72, 1, 0.72);
  return tree;
}

export function createFigTree(height: number): Object3D {
  const leafStyle: LeafStyle = {
    length: 0.27,
    width: 0.17,
    colorHexes: ['#24421F', '#52782F'],
    segmentCount: 12,
    droop: 0.4,
  };
  const style = {
    childCounts: [],
    bareFraction: 0.36,
    childLengthRatio: 0,
    leavesPerTwig: 24,
    leafScatter: 0,
    leafStyle,
  };
  return createGroup(
    createBranchingPlant(style, [0.02, height * 0.8, -0.02], 0.015),
    createBranchingPlant(style, [0.22, height * 0.62, 0.08], 0.012),
    createBranchingPlant(style, [-0.14, height * 0.5, 0.18], 0.012),
  );
}

/** Leafy cuttings that fan out from the bottom of a vase. */
export function createCutStems(
  stemCount: number,
  length: number,
  colorHexes: LeafStyle['colorHexes'] = ['#4B6A3A', '#8AA35C'],
): Object3D {
  const leafStyle: LeafStyle = { length: 0.05, width: 0.026, colorHexes, segmentCount: 5, droop: 0.3 };
  const style = {
    childCounts: [4],
    bareFraction: 0.5,
    childLengthRatio: 0.36,
    leavesPerTwig: 8,
    leafScatter: 0,
    leafStyle,
  };
  return createGroup(
    createArray(stemCount, (index) => {
      const tip = new Vector3().setFromSphericalCoords(length * sampleRange(0.55, 0.75), 0.17, index * 2.4);
      return createBranchingPlant(style, tip.toArray(), 0.0035);
    }),
  );
}

/** Vines that mound over a pot of `radius` and hang down on its +z side. */
export function createTrailingVines(radius: number, maximumDrop: number): Object3D {
  const leaves = createArray(16, (index) => {
    const outward = new Vector3().setFromCylindricalCoords(radius * sampleRange(1.3, 1.9), index * 2.4, 0);
    const drop = outward.z > radius * 0.6 ? sampleRange(0.3, 1) * maximumDrop : 0.02;
    const vine = createSpline([
      [0, 0, 0],
      [outward.x * 0.6, sampleRange(0.04, 0.13), outward.z * 0.6],
      [outward.x, 0, outward.z],
      [outward.x * 1.15, -drop, outward.z * 1.15],
    ]);
    return vine.getSpacedPoints(Math.ceil(vine.getLength() / 0.022)).map((base) => ({
      base,
      direction: sampleDirection().addScaledVector(outward, 4),
      facing: sampleDirection().add(new Vector3(0, 1, 1.2)),
    }));
  });
  return createLeaves(
    { length: 0.06, width: 0.04, colorHexes: ['#2F5626', '#79A040'], segmentCount: 5, droop: 0.5 },
    leaves.flat(),
  );
}
