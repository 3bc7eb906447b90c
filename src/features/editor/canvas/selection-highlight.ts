import { Skia, type SkPicture, TileMode } from '@shopify/react-native-skia';

import { runInDisposalScope } from '../../../rendering/disposal-scope';
import { createImageShader } from '../../../rendering/image-sampling';
import type { RasterMask } from '../../../rendering/raster-mask';
import { defineShader } from '../../../rendering/runtime-effect';

/** Viewport units. */
const OUTLINE_WIDTH = 1.2;

// The outline is white inside the mask and dark outside, so it shows on any wall.
// The fill is striped so that it is not mistaken for paint.
const createHighlightShader = defineShader(`
uniform shader mask;
uniform float outlineWidth;
uniform float fillOpacity;
half4 main(float2 position) {
  float coverage = mask.eval(position).a;
  float2 offset = float2(outlineWidth, 0.0);
  float neighborCoverage = 0.25 * (mask.eval(position + offset).a + mask.eval(position - offset).a
    + mask.eval(position + offset.yx).a + mask.eval(position - offset.yx).a);
  float edge = 3.0 * (coverage - neighborCoverage);
  float stripe = smoothstep(0.2, 0.3, abs(fract((position.x + position.y) / (12.0 * outlineWidth)) - 0.5));
  float4 color = float4(0.1, 0.5, 1.0, 1.0) * coverage * fillOpacity * (0.75 + 0.25 * stripe);
  color = mix(color, float4(1.0), saturate(edge));
  return half4(mix(color, float4(0.0, 0.15, 0.4, 0.85), saturate(-edge)));
}`);

/**
 * Records the outline of a mask for a view of `scale` viewport units per image pixel.
 * The picture keeps the mask's image alive. The caller disposes it.
 */
export function recordSelectionHighlight(
  { image, bounds }: RasterMask,
  scale: number,
  isFilled: boolean,
): SkPicture {
  const outlineWidth = OUTLINE_WIDTH / scale;
  return runInDisposalScope((track) => {
    const recorder = track(Skia.PictureRecorder());
    const canvas = recorder.beginRecording();
    const paint = track(Skia.Paint());
    const maskShader = track(createImageShader(image, bounds, TileMode.Decal));
    paint.setShader(
      track(createHighlightShader({ outlineWidth, fillOpacity: isFilled ? 0.42 : 0 }, [maskShader])),
    );
    const { x, y, width, height } = bounds;
    canvas.drawRect(
      {
        x: x - outlineWidth,
        y: y - outlineWidth,
        width: width + 2 * outlineWidth,
        height: height + 2 * outlineWidth,
      },
      paint,
    );
    return recorder.finishRecordingAsPicture();
  });
}
