import {
  BlendMode,
  processUniforms,
  Skia,
  type SkCanvas,
  type SkRuntimeEffect,
  type SkShader,
  type Uniforms,
} from '@shopify/react-native-skia';

import { runInDisposalScope } from './disposal-scope';

/** SkSL for the sRGB transfer function (IEC 61966-2-1) and the luminance of a linear color. */
export const SRGB_SKSL = `
float3 decodeSrgb(float3 encoded) {
  return mix(encoded / 12.92, pow((encoded + 0.055) / 1.055, float3(2.4)), step(0.04045, encoded));
}

float3 encodeSrgb(float3 linearColor) {
  float3 clamped = saturate(linearColor);
  return mix(clamped * 12.92, 1.055 * pow(clamped, float3(1.0 / 2.4)) - 0.055, step(0.0031308, clamped));
}

float getLuminance(float3 linearColor) {
  return dot(linearColor, float3(0.2126, 0.7152, 0.0722));
}
`;

/** `children` follow the order of the `uniform shader` declarations. The caller disposes the result. */
type ShaderFactory = (uniforms: Uniforms, children?: SkShader[]) => SkShader;

/** Returns a factory of shaders for `sksl`, which is compiled once, on first use. */
export function defineShader(sksl: string): ShaderFactory {
  let effect: SkRuntimeEffect | null = null;
  return (uniforms, children = []) => {
    effect ??= Skia.RuntimeEffect.Make(sksl);
    if (!effect) throw new Error(`Cannot compile SkSL:\n${sksl}`);
    return effect.makeShaderWithChildren(processUniforms(effect, uniforms), children);
  };
}

/** Replaces every pixel inside the clip of `canvas` with the output of `shader`. */
export function fillWithShader(canvas: SkCanvas, shader: SkShader): void {
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    paint.setBlendMode(BlendMode.Src);
    paint.setShader(shader);
    canvas.drawPaint(paint);
  });
}
