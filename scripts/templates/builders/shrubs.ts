import type { Object3D, Vector3 } from 'three';

import { createMatte } from '../materials/materials';
import { createArray, createGroup, createInstance, setPose } from '../modeling/part';
import { sampleDirection, sampleJitter, sampleNoise, sampleRange } from '../modeling/random';
import { createEllipsoid, createSpline } from '../modeling/surfaces';
import type { Pair, Triple } from '../modeling/types';
import { createLeaves, getUpVector, type Leaf, type LeafStyle } from './leaves';

type ColorRange = LeafStyle['colorHexes'];

const SHRUB_INTERIOR = createMatte('#1F2E17');

/** Leaves that face outward from an irregular sphere. `roughness` is the relative depth of its lobes. */
function scatterOnSphere(center: Vector3, radius: number, leafCount: number, roughness: number): Leaf[] {
  const seed = sampleRange(0, 100);
  return createArray(leafCount, () => {
    const outward = sampleDirection();
    const lobe = sampleNoise(outward.x * 2.6 + seed, outward.y * 2.6, outward.z * 2.6);
    return {
      base: center.clone().addScaledVector(outward, radius * (sampleRange(0.8, 1) + lobe * roughness)),
      direction: sampleDirection().addScaledVector(outward, 0.6),
      facing: sampleDirection().addScaledVector(outward, 1.3).add(getUpVector(0.6)),
    };
  });
}

export function createBoxwood(radius: number): Object3D {
  const center = getUpVector(radius * 0.75);
  return createGroup(
    createEllipsoid(SHRUB_INTERIOR, center.toArray(), [radius * 0.72, radius * 0.72, radius * 0.72]),
    createLeaves(
      { length: 0.05, width: 0.032, colorHexes: ['#4B693D', '#8FA75A'] },
      scatterOnSphere(center, radius, Math.round(36_000 * radius ** 2), 0.16),
    ),
  );
}

/** A leafy shrub with round flower heads: large for a hydrangea, small for a rose. */
export function createFloweringShrub(radius: number, flowerRadius: number, colorHexes: ColorRange): Object3D {
  const center = getUpVector(radius * 0.65);
  const leafLength = 0.025 + flowerRadius * 0.75;
  const flowerSites = scatterOnSphere(center, radius * 1.12, Math.round((11 * radius) / flowerRadius), 0.2);
  return createGroup(
    createEllipsoid(SHRUB_INTERIOR, center.toArray(), [radius * 0.6, radius * 0.6, radius * 0.6]),
    createLeaves(
      {
        length: leafLength,
        width: leafLength * 0.62,
        colorHexes: ['#4A693F', '#87A35A'],
        segmentCount: 5,
        droop: 0.25,
      },
      scatterOnSphere(center, radius, Math.round(85 * (radius / leafLength) ** 2), 0.3),
    ),
    createFlowerHeads(
      flowerSites.filter(({ base }) => base.y > radius * 0.4),
      flowerRadius,
      colorHexes,
    ),
  );
}

function createFlowerHeads(sites: readonly Leaf[], radius: number, colorHexes: ColorRange): Object3D {
  const petals = sites.flatMap(({ base }) =>
    scatterOnSphere(base, radius * sampleRange(0.6, 1), Math.round(radius * 2200), 0.1),
  );
  return createLeaves({ length: 0.026, width: 0.026, colorHexes, segmentCount: 3 }, petals);
}

function scatterFromTuft(count: number, spread: number): Leaf[] {
  return createArray(count, () => {
    const lean = sampleDirection().setY(0).multiplyScalar(sampleRange(0.2, 1));
    return {
      base: lean.clone().multiplyScalar(0.14),
      direction: lean.multiplyScalar(spread).add(getUpVector()).normalize(),
    };
  });
}

export function createOrnamentalGrass(height: number): Object3D {
  return createLeaves(
    { length: height * 1.7, width: 0.007, colorHexes: ['#7F9858', '#DAD3A0'], segmentCount: 8, droop: 0.48 },
    scatterFromTuft(1400, 0.85),
  );
}

/** A mound of stems that end in flower spikes, like lavender or salvia. */
export function createFlowerSpikes(height: number, colorHexes: ColorRange): Object3D {
  const florets = scatterFromTuft(230, 1.35).flatMap(({ base, direction }) => {
    const stemLength = height * sampleRange(0.5, 1.05);
    return createArray(12, (index) => ({
      base: base.clone().addScaledVector(direction, stemLength + index * 0.009),
      direction: sampleDirection().add(direction),
    }));
  });
  return createGroup(
    createLeaves(
      { length: height * 0.78, width: 0.008, colorHexes: ['#748C66', '#B0BF9A'], droop: 0.15 },
      scatterFromTuft(2200, 2),
    ),
    createLeaves({ length: 0.024, width: 0.017, colorHexes }, florets),
  );
}

export function createAgave(height: number): Object3D {
  return createLeaves(
    {
      length: height,
      width: height * 0.17,
      colorHexes: ['#5E8073', '#8FAB98'],
      segmentCount: 8,
      droop: -0.12,
    },
    scatterFromTuft(46, 2.8),
  );
}

/** Flowering foliage along a path, for climbing roses and window boxes. */
export function createGarland(path: readonly Triple[], radius: number, colorHexes: ColorRange): Object3D {
  const spline = createSpline(path);
  const leaves = spline
    .getSpacedPoints(Math.ceil((spline.getLength() / radius) * 2))
    .flatMap((point) =>
      scatterOnSphere(
        point.addScaledVector(sampleDirection(), radius * 0.5),
        radius * sampleRange(0.4, 1),
        Math.round(radius * 900),
        0.5,
      ),
    );
  return createGroup(
    createLeaves(
      { length: 0.06, width: 0.038, colorHexes: ['#45653A', '#87A356'], segmentCount: 3, droop: 0.3 },
      leaves,
    ),
    createFlowerHeads(
      leaves.filter((_, index) => index % 22 === 0),
      0.03,
      colorHexes,
    ),
  );
}

/** `count` randomly varied instances of `plant` on the ground from `start` to `end`, which are [x, z]. */
export function createPlantRow(plant: Object3D, start: Pair, end: Pair, count: number): Object3D {
  return createGroup(
    createArray(count, (index) => {
      const [x, z] = [0, 1].map(
        (axis) =>
          start[axis] + ((end[axis] - start[axis]) * index) / Math.max(1, count - 1) + sampleJitter(0.07),
      );
      return setPose(createInstance(plant), [x, 0, z], sampleRange(0, 360), sampleRange(0.85, 1.12));
    }),
  );
}

/** A dense screen about 3.5 m high that hides the horizon. */
export function createHedgerow(start: Pair, end: Pair): Object3D {
  const count = Math.ceil(Math.hypot(end[0] - start[0], end[1] - start[1]) / 1.9);
  return createPlantRow(setPose(createBoxwood(0.8), [0, 0, 0], 0, 2.5), start, end, count);
}
