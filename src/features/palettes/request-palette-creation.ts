import { requestName } from '../../components/dialogs';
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
