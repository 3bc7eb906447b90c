import { MathUtils, Matrix4, Vector3 } from 'three';

import type { Point, Size } from '../../../src/core/geometry/types';
import type { TemplateRegion } from '../../../src/features/templates/types';
import type { Camera, Plane } from '../modeling/types';

export const SENSOR_HEIGHT_MILLIMETERS = 36;

export function getCameraMatrix(camera: Camera): Matrix4 {
  return new Matrix4().makeRotationY(MathUtils.degToRad(camera.yawDegrees)).setPosition(...camera.position);
}

function roundToThousandths(value: number): number {
  return Number(value.toFixed(3));
}

function projectPoint(worldPoint: Vector3, camera: Camera, imageSize: Size): Point {
  const { x, y, z } = worldPoint.clone().applyMatrix4(getCameraMatrix(camera).invert());
  if (z >= 0) throw new RangeError(`Plane corner [${worldPoint.toArray().join(', ')}] is behind the camera`);
  const pixelsPerMeter = ((camera.focalLength / SENSOR_HEIGHT_MILLIMETERS) * imageSize.height) / -z;
  return {
    x: roundToThousandths(imageSize.width / 2 + x * pixelsPerMeter),
    y: roundToThousandths(imageSize.height * (0.5 + camera.verticalShift) - y * pixelsPerMeter),
  };
}

export function projectPlane(plane: Plane, camera: Camera, imageSize: Size): TemplateRegion['perspective'] {
  const topLeft = new Vector3(...plane.topLeft);
  const topRight = new Vector3(...plane.topRight);
  const bottomLeft = new Vector3(...plane.bottomLeft);
  const bottomRight = topRight.clone().add(bottomLeft).sub(topLeft);
  return {
    corners: [topLeft, topRight, bottomRight, bottomLeft].map((corner) =>
      projectPoint(corner, camera, imageSize),
    ),
    physicalSize: {
      width: roundToThousandths(topLeft.distanceTo(topRight)),
      height: roundToThousandths(topLeft.distanceTo(bottomLeft)),
    },
  };
}
