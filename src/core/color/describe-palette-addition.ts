import { formatCount } from '../format-count';
import { MAX_PALETTE_COLOR_COUNT } from '../library/limits';
import type { PaletteAddition } from '../library/palette-colors';

export const FULL_PALETTE_NOTICE = `A palette holds at most ${MAX_PALETTE_COLOR_COUNT} colors.`;

/** The notice that says how many colors were added and why the others were not. */
export function describePaletteAddition(
  { addedColors, duplicateColors, overflowColors }: PaletteAddition,
  paletteName: string,
): string {
  const duplicates =
    duplicateColors.length === 1 ? `${duplicateColors[0].hex} is` : `${duplicateColors.length} colors are`;
  return [
    addedColors.length > 0 && `Added ${formatCount(addedColors.length, 'color')} to “${paletteName}”.`,
    duplicateColors.length > 0 && `${duplicates} already in this palette.`,
    overflowColors.length > 0 &&
      `No room for ${formatCount(overflowColors.length, 'color')}. ${FULL_PALETTE_NOTICE}`,
  ]
    .filter(Boolean)
    .join(' ');
}
