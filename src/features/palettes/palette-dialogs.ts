import { requestConfirmation, requestName } from '../../components/dialogs';
import { MAX_NAME_LENGTH } from '../../core/design/defaults';
import type { Palette } from '../../core/library/types';
import type { Library } from '../../storage/open-library';

/** Resolves to null when the user cancels. */
export async function requestPaletteCreation(library: Library): Promise<Palette | null> {
  const name = await requestName({
    title: 'New palette',
    confirmLabel: 'Create',
    maxLength: MAX_NAME_LENGTH,
  });
  return name === null ? null : library.createPalette(name);
}

export async function requestPaletteRename(library: Library, palette: Palette): Promise<void> {
  const name = await requestName({
    title: 'Rename palette',
    confirmLabel: 'Rename',
    maxLength: MAX_NAME_LENGTH,
    initialName: palette.name,
  });
  if (name !== null) await library.renamePalette(palette.id, name);
}

/** Resolves to whether the palette was deleted. */
export async function requestPaletteDeletion(library: Library, palette: Palette): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: `Delete “${palette.name}”?`,
    message: 'Designs that use its colors keep them.',
    confirmLabel: 'Delete',
  });
  if (isConfirmed) await library.deletePalette(palette.id);
  return isConfirmed;
}
