import { createRectangleAtOrigin } from '../../core/geometry/rectangle';
import type { RgbaImage } from '../../core/geometry/types';
import { blendEdges } from '../../core/texture/blend-edges';
import { estimateLightingGain, MAX_LIGHTING_GAIN } from '../../core/texture/estimate-lighting-gain';
import { runInDisposalScope } from '../../rendering/disposal-scope';
import { createImageFromRgba } from '../../rendering/image-codec';
import { createImageShader } from '../../rendering/image-sampling';
import { defineShader, fillWithShader } from '../../rendering/runtime-effect';
import { renderRgbaImage } from '../../rendering/shared-surface';

const createGainShader = defineShader(`
uniform shader photo;
uniform shader gainMap;
uniform float maxGain;

float4 main(float2 position) {
  return float4(saturate(photo.eval(position).rgb * gainMap.eval(position).rgb * maxGain), 1);
}
`);

function equalizeLighting(photo: RgbaImage): RgbaImage {
  return runInDisposalScope((track) => {
    const imageShaders = [photo, estimateLightingGain(photo)].map((image) =>
      track(createImageShader(track(createImageFromRgba(image)), createRectangleAtOrigin(photo))),
    );
    const shader = track(createGainShader({ maxGain: MAX_LIGHTING_GAIN }, imageShaders));
    return renderRgbaImage(photo, (canvas) => fillWithShader(canvas, shader));
  });
}

/** Uneven light would show as a grid even with matching edges, so it is removed first. */
export function createSeamlessTile(photo: RgbaImage): RgbaImage {
  return blendEdges(equalizeLighting(photo));
}
