import { playSuccessHaptic } from '../../components/haptics';
import { showNotice } from '../../components/notices';
import { describePaletteAddition } from '../../core/color/describe-palette-addition';
import type { PaintColor } from '../../core/color/types';
import type { PaletteColorSource } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';

type AddToPalette = (
  paletteId: string,
  colors: readonly PaintColor[],
  source: PaletteColorSource,
) => Promise<number>;

/** The returned function shows a notice of the outcome and resolves to the added count. It rejects if the write fails. */
export function useAddToPalette(): AddToPalette {
  const library = useLibrary();
  return async (paletteId, colors, source) => {
    const addition = await library.addPaletteColors(paletteId, colors, source);
    const palette = library.palettes.getItems().find(({ id }) => id === paletteId);
    if (palette) showNotice(describePaletteAddition(addition, palette.name));
    if (addition.addedColors.length > 0) playSuccessHaptic();
    return addition.addedColors.length;
  };
}
