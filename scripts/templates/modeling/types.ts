import type { Sharp } from 'sharp';
import type { Object3D } from 'three';

import type { TemplateKind } from '../../../src/features/templates/types';

/** Lengths are meters. x points right, y up and z toward the viewer. */
export type Triple = readonly [number, number, number];
export type Pair = readonly [number, number];

export interface ImageSource {
  /** Unique among the images of a scene. */
  readonly name: string;
  readonly createImage: () => Sharp;
}

export interface Texture extends ImageSource {
  /** The period of the image on a surface. */
  readonly sizeMeters: number;
  /** Aligns the image's x axis with the longest axis of each part, at a random offset. */
  readonly followsGrain?: boolean;
}

export interface Material {
  /** Multiplies `texture` and vertex colors. */
  readonly colorHex: string;
  readonly roughness: number;
  readonly specular?: number;
  readonly metallic?: number;
  readonly sheen?: number;
  /** The fraction of light that is transmitted diffusely. */
  readonly translucency?: number;
  /** The fraction of light that is transmitted without scattering. */
  readonly transparency?: number;
  readonly emission?: number;
  readonly texture?: Texture;
  /** The height of white above black in `texture`. */
  readonly bumpMeters?: number;
  /** The largest fraction by which a part is randomly darkened. */
  readonly shadeVariation?: number;
}

/** A rectangle in world space, as seen from its visible side. */
export interface Plane {
  readonly topLeft: Triple;
  readonly topRight: Triple;
  readonly bottomLeft: Triple;
}

/** A material whose visible pixels form a template region. */
export interface Paint extends Material {
  readonly regionName: string;
  readonly plane: Plane | null;
}

/** A level camera, which keeps verticals parallel. */
export interface Camera {
  readonly position: Triple;
  /** Counterclockwise from -z, seen from above. */
  readonly yawDegrees: number;
  /** Millimeters, on a sensor 36 mm high. */
  readonly focalLength: number;
  /** Upward lens shift as a fraction of the image height. */
  readonly verticalShift: number;
}

/** A rectangular light that the camera does not see. */
export interface AreaLight {
  readonly position: Triple;
  readonly target: Triple;
  readonly size: Pair;
  readonly radiance: number;
}

export interface Lighting {
  /** Points toward the sun. */
  readonly sunDirection: Triple;
  readonly sunIrradiance: number;
  readonly sunDiameterDegrees: number;
  /** The uniform sky that lights diffuse surfaces. */
  readonly ambientRadiance: number;
  /** Scales the sky image that the camera and reflections see. */
  readonly skyRadiance: number;
  /** The metered surface's median brightness as a multiple of its albedo. */
  readonly exposure: number;
  readonly areaLights: readonly AreaLight[];
}

export interface TemplateScene {
  readonly id: string;
  readonly name: string;
  readonly kind: TemplateKind;
  readonly camera: Camera;
  readonly lighting: Lighting;
  /** Exposure and white balance are metered on the first. */
  readonly paints: readonly Paint[];
  readonly createObjects: () => Object3D[];
}
