import { createPaintColor } from '../color/paint-color';
import type { PaintColor } from '../color/types';
import { LibraryError } from './library-error';
import { MAX_PALETTE_COLOR_COUNT } from './limits';
import type { PaletteColor } from './types';

export interface PaletteAddition {
  readonly addedColors: readonly PaintColor[];
  /** Rejected because the palette has their hex value. */
  readonly duplicateColors: readonly PaintColor[];
  /** Rejected because the palette is full. */
  readonly overflowColors: readonly PaintColor[];
}

export function planPaletteAddition(
  colors: readonly PaintColor[],
  candidates: readonly PaintColor[],
): PaletteAddition {
  const hexValues = new Set(colors.map(({ hex }) => hex));
  const addedColors: PaintColor[] = [];
  const duplicateColors: PaintColor[] = [];
  const overflowColors: PaintColor[] = [];
  for (const candidate of candidates) {
    if (hexValues.has(candidate.hex)) {
      duplicateColors.push(candidate);
    } else if (hexValues.size >= MAX_PALETTE_COLOR_COUNT) {
      overflowColors.push(candidate);
    } else {
      hexValues.add(candidate.hex);
      addedColors.push(createPaintColor(candidate.hex, candidate));
    }
  }
  return { addedColors, duplicateColors, overflowColors };
}

export function replacePaletteColor(
  colors: readonly PaletteColor[],
  hex: string,
  replacement: PaintColor,
): PaletteColor[] {
  if (replacement.hex !== hex && colors.some((color) => color.hex === replacement.hex)) {
    throw new LibraryError('duplicate-color');
  }
  return colors.map((color) =>
    color.hex === hex ? { ...createPaintColor(replacement.hex, replacement), source: color.source } : color,
  );
}

export function movePaletteColor(
  colors: readonly PaletteColor[],
  hex: string,
  targetIndex: number,
): PaletteColor[] {
  const reorderedColors = colors.filter((color) => color.hex !== hex);
  reorderedColors.splice(Math.max(0, targetIndex), 0, ...colors.filter((color) => color.hex === hex));
  return reorderedColors;
}
