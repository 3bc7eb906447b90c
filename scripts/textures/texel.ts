import { Color } from 'three';
import { clamp } from './math';

/** Converts `#RRGGBB` strings to linear light. */
export function parseColors(...hexColors: string[]): Color[] {
  return hexColors.map((hex) => new Color(hex));
}

/** The surface at one pixel. The renderer reuses one instance for a whole tile. */
export class Texel {
  /** Albedo in linear light. */
  readonly color = new Color();
  /** Millimeters out of the wall. */
  height = 0;
  /** Strength of the reflection of the surroundings, 0 to 1. */
  gloss = 0;

  /** Sets the albedo to the gradient through `palette` at `position`, 0 to 1. */
  pickColor(palette: readonly Color[], position: number): void {
    const scaledPosition = clamp(position, 0, 0.9999) * (palette.length - 1);
    const index = Math.floor(scaledPosition);
    this.color.lerpColors(palette[index], palette[index + 1], scaledPosition - index);
  }

  mixColor(color: Color, weight: number): void {
    if (weight > 0) this.color.lerp(color, Math.min(weight, 1));
  }

  /** Multiplies the albedo by e to the `logGain`. */
  adjustBrightness(logGain: number): void {
    this.color.multiplyScalar(Math.exp(logGain));
  }

  /** Positive values shift the albedo toward orange and negative values toward blue. */
  adjustWarmth(amount: number): void {
    this.color.r *= 1 + amount;
    this.color.b *= 1 - amount;
  }
}

/** Fills `texel` for the position (x, y) in millimeters. Must repeat with the tile. */
export type TexelShader = (texel: Texel, x: number, y: number) => void;

/** Builds the shader for a square tile of `tileSize` millimeters. Every length in a material is in millimeters. */
export type Material = (tileSize: number) => TexelShader | Promise<TexelShader>;
