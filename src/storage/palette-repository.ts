import { createPaintColor, isSamePaint } from '../core/color/paint-color';
import type { PaintColor } from '../core/color/types';
import { MAX_NAME_LENGTH } from '../core/design/defaults';
import { MAX_RECENT_COLOR_COUNT } from '../core/library/limits';
import { validateName } from '../core/library/names';
import {
  movePaletteColor,
  type PaletteAddition,
  planPaletteAddition,
  replacePaletteColor,
} from '../core/library/palette-colors';
import type { Palette, PaletteColor, PaletteColorSource } from '../core/library/types';
import type { Database } from './database';
import type { Row, RowChange } from './store-schema';
import type { LiveList } from './tables';

export interface PaletteRepository {
  /** Last created first. */
  readonly palettes: LiveList<Palette>;
  createPalette(name: string): Promise<Palette>;
  renamePalette(paletteId: string, name: string): Promise<void>;
  deletePalette(paletteId: string): Promise<void>;
  /** Appends the colors that are no duplicates, up to the palette's limit. */
  addPaletteColors(
    paletteId: string,
    colors: readonly PaintColor[],
    source: PaletteColorSource,
  ): Promise<PaletteAddition>;
  updatePaletteColor(paletteId: string, hex: string, replacement: PaintColor): Promise<void>;
  movePaletteColor(paletteId: string, hex: string, targetIndex: number): Promise<void>;
  removePaletteColor(paletteId: string, hex: string): Promise<void>;
  /** Last used first. */
  readonly recentColors: LiveList<PaintColor>;
  addRecentColor(color: PaintColor): Promise<void>;
}

export function createPaletteRepository({
  tables,
  runExclusive,
  commitChanges,
  createId,
  getTimestamp,
}: Database): PaletteRepository {
  const recentColors = tables.createLiveList('recentColors', 'useIndex', (_hex, row) => row.color);

  function commitPalette(id: string, fields: Partial<Row<'palettes'>>): Promise<void> {
    const row = { ...tables.getRow('palettes', id), ...fields, updatedAt: getTimestamp() };
    return commitChanges([{ tableId: 'palettes', id, row }]);
  }

  function updateColors(
    id: string,
    transformColors: (colors: PaletteColor[]) => PaletteColor[],
  ): Promise<void> {
    return runExclusive(() =>
      commitPalette(id, { colors: transformColors(tables.getRow('palettes', id).colors) }),
    );
  }

  return {
    palettes: tables.createLiveList('palettes', 'createdAt', (id, row) => ({ id, ...row })),
    createPalette: (name) =>
      runExclusive(async () => {
        const id = createId();
        const createdAt = getTimestamp();
        const row = {
          name: validateName(name, MAX_NAME_LENGTH),
          colors: [],
          createdAt,
          updatedAt: createdAt,
        };
        await commitChanges([{ tableId: 'palettes', id, row }]);
        return { id, ...row };
      }),
    renamePalette: (id, name) =>
      runExclusive(() => commitPalette(id, { name: validateName(name, MAX_NAME_LENGTH) })),
    deletePalette: (id) => runExclusive(() => commitChanges([{ tableId: 'palettes', id, row: null }])),
    addPaletteColors: (id, candidates, source) =>
      runExclusive(async () => {
        const { colors } = tables.getRow('palettes', id);
        const addition = planPaletteAddition(colors, candidates);
        const addedColors = addition.addedColors.map((color) => ({ ...color, source }));
        if (addedColors.length > 0) await commitPalette(id, { colors: [...colors, ...addedColors] });
        return addition;
      }),
    updatePaletteColor: (id, hex, replacement) =>
      updateColors(id, (colors) => replacePaletteColor(colors, hex, replacement)),
    movePaletteColor: (id, hex, targetIndex) =>
      updateColors(id, (colors) => movePaletteColor(colors, hex, targetIndex)),
    removePaletteColor: (id, hex) =>
      updateColors(id, (colors) => colors.filter((color) => color.hex !== hex)),
    recentColors,
    addRecentColor: (color) =>
      runExclusive(async () => {
        const colors = recentColors.getItems();
        if (colors.length > 0 && isSamePaint(colors[0], color)) return;
        const useIndex = colors.length > 0 ? tables.getRow('recentColors', colors[0].hex).useIndex + 1 : 0;
        const evictions = colors
          .filter(({ hex }) => hex !== color.hex)
          .slice(MAX_RECENT_COLOR_COUNT - 1)
          .map(({ hex }): RowChange => ({ tableId: 'recentColors', id: hex, row: null }));
        const row = { color: createPaintColor(color.hex, color), useIndex };
        await commitChanges([{ tableId: 'recentColors', id: color.hex, row }, ...evictions]);
      }),
  };
}
