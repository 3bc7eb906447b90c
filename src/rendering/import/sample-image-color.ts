import type { SkImage } from '@shopify/react-native-skia';

import { averageImageColor, getPatchBounds } from '../../core/capture/patch-color';
import type { Point } from '../../core/geometry/types';
import { runInDisposalScope } from '../disposal-scope';
import { decodeImage } from '../image-codec';
import { getImageSize } from '../image-sampling';
import { renderRgbaImage } from '../shared-surface';
import { convertToSrgb } from './convert-to-srgb';

/** The mean of the 9x9 patch around `center` as `#RRGGBB`. `image` must be sRGB. */
export function sampleImageColor(image: SkImage, center: Point): string {
  const bounds = getPatchBounds(getImageSize(image), center);
  return averageImageColor(
    renderRgbaImage(bounds, (canvas) => canvas.drawImage(image, -bounds.x, -bounds.y)),
  );
}

/**
 * The sRGB mean of the central 9x9 patch of a camera JPEG as `#RRGGBB`. A centered crop, a rotation
 * and a reflection all keep the center, so it is the point under the preview's reticle.
 */
export function sampleCenterColor(bytes: Uint8Array): string {
  return runInDisposalScope((track) => {
    const image = track(decodeImage(bytes));
    const size = getImageSize(image);
    const bounds = getPatchBounds(size, { x: size.width / 2, y: size.height / 2 });
    return averageImageColor(convertToSrgb(image, bounds));
  });
}
