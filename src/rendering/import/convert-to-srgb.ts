import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import { rotateSize } from '../../core/capture/crop';
import { MAX_IMAGE_EDGE } from '../../core/design/defaults';
import type { Rectangle, RgbaImage } from '../../core/geometry/types';
import { runInDisposalScope } from '../disposal-scope';
import { defineShader, fillWithShader, SRGB_SKSL } from '../runtime-effect';
import { PREMULTIPLIED_FORMAT } from '../shared-surface';

/** Rows converted at a time, which keeps the permanent surface at 4 MB. */
const STRIP_HEIGHT = 512;

const createSrgbShader = defineShader(`
${SRGB_SKSL}
uniform shader photo;

half4 main(float2 position) {
  float4 premultiplied = photo.eval(position);
  float3 color = encodeSrgb(toLinearSrgb(premultiplied.rgb / max(premultiplied.a, 0.001)));
  return half4(mix(float3(1.0), color, premultiplied.a), 1.0);
}`);

// On phones the shared surface has no color space, so it ignores ICC profiles. Display P3 is the only
// color-managed surface there. The shader writes sRGB values into it, and readPixels returns them
// unconverted. The JavaScript thread owns this surface.
let colorManagedSurface: SkSurface | null = null;

function getColorManagedSurface(): SkSurface {
  colorManagedSurface ??= Skia.Surface.MakeOffscreen(MAX_IMAGE_EDGE, STRIP_HEIGHT, {
    colorSpace: 'display-p3',
  });
  if (!colorManagedSurface) throw new Error(`Cannot create a ${MAX_IMAGE_EDGE}x${STRIP_HEIGHT} GPU surface`);
  return colorManagedSurface;
}

/**
 * Returns the pixels of `image` inside `bounds`, converted from its ICC profile to sRGB, flattened
 * onto white and rotated clockwise. Neither edge of `bounds` may exceed `MAX_IMAGE_EDGE`.
 */
export function convertToSrgb(image: SkImage, bounds: Rectangle, quarterTurnCount = 0): RgbaImage {
  const { width, height } = rotateSize(bounds, quarterTurnCount);
  const pixels = new Uint8Array(width * height * 4);
  const canvas = getColorManagedSurface().getCanvas();
  runInDisposalScope((track) => {
    const photoShader = track(
      image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
    );
    const shader = track(createSrgbShader({}, [photoShader]));
    for (let top = 0; top < height; top += STRIP_HEIGHT) {
      const stripSize = { width, height: Math.min(STRIP_HEIGHT, height - top) };
      canvas.save();
      canvas.clipRect({ x: 0, y: 0, ...stripSize }, ClipOp.Intersect, false);
      canvas.translate(width / 2, height / 2 - top);
      canvas.rotate(90 * quarterTurnCount, 0, 0);
      canvas.translate(-bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2);
      fillWithShader(canvas, shader);
      canvas.restore();
      const strip = canvas.readPixels(0, 0, { ...stripSize, ...PREMULTIPLIED_FORMAT });
      if (!strip) throw new Error(`Cannot read ${width}x${stripSize.height} pixels from the GPU surface`);
      pixels.set(strip, top * width * 4);
    }
  });
  return { width, height, pixels };
}
