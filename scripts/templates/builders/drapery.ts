import { MathUtils, type Object3D } from 'three';

import { BLACK_METAL } from '../materials/materials';
import { createGroup } from '../modeling/part';
import { sampleCreases, sampleNoise, sampleRange } from '../modeling/random';
import { createEllipsoid, createRod, createSpline, createSurface } from '../modeling/surfaces';
import type { Material, Pair } from '../modeling/types';

const ROD_OFFSET = 0.12;

function createCurtainPanel(material: Material, [left, right]: Pair, height: number): Object3D {
  const seed = sampleRange(0, 100);
  const pleatCount = Math.round((right - left) / 0.085);
  return createSurface(material, [pleatCount * 18, 50], [(right - left) * 2, height], (u, v) => {
    const looseness = 1 - v ** 3;
    const phase =
      2 * Math.PI * (u * pleatCount + looseness * 0.75 * sampleNoise(u * pleatCount * 0.6, v * 1.1, seed));
    const amplitude = 0.02 + looseness * (0.024 + 0.03 * sampleNoise(u * 5, v, seed + 4));
    return [
      MathUtils.lerp(left, right, u) +
        0.009 * Math.sin(2 * phase) +
        0.035 * looseness * sampleNoise(u * 2, v * 1.6, seed + 8),
      0.012 + v * height,
      ROD_OFFSET + amplitude * Math.sin(phase),
    ];
  });
}

/** A rod over the range `x`, with a pleated floor-length panel at each end. */
export function createCurtains(
  fabric: Material,
  [left, right]: Pair,
  height: number,
  panelWidth: number,
): Object3D {
  const material = { ...fabric, translucency: 0.3 };
  return createGroup(
    createCurtainPanel(material, [left, left + panelWidth], height - 0.025),
    createCurtainPanel(material, [right - panelWidth, right], height - 0.025),
    createRod(BLACK_METAL, [left - 0.06, height, ROD_OFFSET], [right + 0.06, height, ROD_OFFSET], 0.01),
    [left - 0.07, right + 0.07].map((x) =>
      createEllipsoid(BLACK_METAL, [x, height, ROD_OFFSET], [0.02, 0.02, 0.02]),
    ),
    [left - 0.02, right + 0.02].map((x) =>
      createRod(BLACK_METAL, [x, height, 0], [x, height, ROD_OFFSET], 0.007),
    ),
  );
}

/**
 * A throw or towel that spans the range `x` and follows `path`, a list of [z, y] from back to front.
 * Lengthwise folds rise up to `foldDepth` above the path.
 */
export function createDrapedCloth(
  material: Material,
  x: Pair,
  path: readonly Pair[],
  foldDepth: number,
): Object3D {
  const seed = sampleRange(0, 100);
  const spline = createSpline(path.map(([z, y]) => [0, y, z]));
  const [width, length] = [x[1] - x[0], spline.getLength()];
  return createSurface(material, [90, 120], [width, length], (u, v) => {
    const hemOffset = foldDepth * (1 + 1.6 * sampleNoise(u * 2.2, 0.5, seed + 2));
    const fraction = v * Math.min(1, 1 - hemOffset / length);
    const [point, tangent] = [spline.getPointAt(fraction), spline.getTangentAt(fraction)];
    const phase = u * width * 62 + 6 * sampleNoise(u * width * 6, v * length * 1.5, seed);
    const edgeRoll = Math.min(1, 30 * u, 30 * (1 - u)) ** 0.5;
    const lift =
      edgeRoll *
      (0.006 + foldDepth * (0.5 + 0.5 * Math.sin(phase)) * (0.7 + sampleNoise(u * 4, v * 3, seed + 5)));
    const sway = foldDepth * (2.2 * sampleNoise(u * 1.3, v * length * 2, seed + 9) + 0.25 * Math.cos(phase));
    return [x[0] + u * width + sway, point.y + tangent.z * lift, point.z - tangent.y * lift];
  });
}

interface Bedcover {
  /** The flat top spans x from -halfWidth to halfWidth and ends at z = footZ. */
  readonly halfWidth: number;
  readonly footZ: number;
  readonly top: number;
  /** The cloth's extent along z before it folds over the foot. */
  readonly z: Pair;
  /** The length of cloth beyond each side of the flat top. */
  readonly overhang: number;
  /** The distance above the lowest layer. Layers share their large folds, so they do not intersect. */
  readonly lift: number;
  readonly thickness: number;
}

export function createBedcover(material: Material, cover: Bedcover): Object3D {
  const {
    halfWidth,
    footZ,
    top,
    z: [startZ, endZ],
    overhang,
    lift,
    thickness,
  } = cover;
  const seed = sampleRange(0, 100);
  const bendRadius = 0.11;
  const [width, length] = [2 * (halfWidth + overhang), endZ - startZ];
  return createSurface(material, [240, Math.ceil(length * 120)], [width, length], (u, v) => {
    const flatX = (0.5 - u) * width;
    const flatZ = startZ + v * length + 0.06 * sampleNoise(flatX * 1.6, v, seed);
    const [edgeX, edgeZ] = [MathUtils.clamp(flatX, -halfWidth, halfWidth), Math.min(flatZ, footZ)];
    const excess = Math.hypot(flatX - edgeX, flatZ - edgeZ) + 1e-9;
    const [outwardX, outwardZ] = [(flatX - edgeX) / excess, (flatZ - edgeZ) / excess];
    const angle = Math.min(excess / bendRadius, 1.48);
    const drop = excess - angle * bendRadius;
    const hemDistance = Math.min(u * width, (1 - u) * width, v * length, (1 - v) * length);
    const hemRoll = Math.sqrt(1 - Math.max(0, 1 - hemDistance / (thickness * 1.6)) ** 2);
    const hangingFolds =
      drop * 0.36 * (0.4 + sampleNoise(edgeX * 5 + outwardX * 1.8, edgeZ * 5 + outwardZ * 1.8, drop + 0.5));
    const loft =
      0.036 * sampleNoise(flatX * 2.6, flatZ * 3.2, 1.5) +
      0.032 * sampleCreases(flatX * 1.7 + flatZ, flatZ * 4, 2.5);
    const creases =
      0.014 * sampleCreases(flatX * 4, flatZ * 8 - flatX * 3, seed) +
      0.007 * sampleCreases(flatX * 13 + flatZ * 4, flatZ * 7, seed + 11);
    const radius = bendRadius + lift + hangingFolds + loft + hemRoll * (thickness + creases);
    const projection = radius * Math.sin(angle) + drop * Math.cos(angle);
    return [
      edgeX + outwardX * projection,
      top - bendRadius + radius * Math.cos(angle) - drop * Math.sin(angle),
      edgeZ + outwardZ * projection,
    ];
  });
}
