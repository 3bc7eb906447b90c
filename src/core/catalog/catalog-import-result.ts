import { MAX_PAINT_LABEL_LENGTH } from '../color/paint-color';
import type { PaintColor } from '../color/types';
import { MAX_CATALOG_COLOR_COUNT } from '../library/limits';
import { UserFacingError } from '../user-facing-error';

/** The entries that were skipped for one reason. */
export interface SkippedEntries {
  /** Shown to the user. */
  readonly reason: string;
  /** One-based positions in the file. */
  readonly positions: readonly number[];
}

export interface CatalogImportResult {
  readonly format: 'csv' | 'ase';
  readonly colors: readonly PaintColor[];
  readonly skipped: readonly SkippedEntries[];
  /** Whether a color was converted from CMYK, which has no exact sRGB value without a press profile. */
  readonly hasCmykColors: boolean;
}

/** Applies the rules that all catalog formats share. */
export class CatalogCollector {
  readonly colors: PaintColor[] = [];
  private readonly colorKeys = new Set<string>();
  private readonly positionsByReason = new Map<string, number[]>();
  private skippedCount = 0;

  addColor(position: number, color: PaintColor): void {
    const { hex, name = '', code = '', brand = '' } = color;
    if (name === '' && code === '') return this.skipEntry(position, 'No name or code.');
    if (Math.max(name.length, code.length, brand.length) > MAX_PAINT_LABEL_LENGTH) {
      return this.skipEntry(
        position,
        `The name, code or brand is over ${MAX_PAINT_LABEL_LENGTH} characters.`,
      );
    }
    const key = `${hex}${name}\0${code}\0${brand}`;
    if (this.colorKeys.has(key)) return this.skipEntry(position, 'Repeats an earlier color.');
    if (this.colors.length === MAX_CATALOG_COLOR_COUNT) {
      throw new UserFacingError('This file has more than 50,000 colors. Split it into smaller files.');
    }
    this.colorKeys.add(key);
    this.colors.push(color);
  }

  skipEntry(position: number, reason: string): void {
    if (++this.skippedCount > MAX_CATALOG_COLOR_COUNT) {
      throw new UserFacingError(`More than 50,000 entries in this file can’t be used. ${reason}`);
    }
    const positions = this.positionsByReason.get(reason);
    if (positions) positions.push(position);
    else this.positionsByReason.set(reason, [position]);
  }

  listSkippedEntries(): SkippedEntries[] {
    return [...this.positionsByReason].map(([reason, positions]) => ({ reason, positions }));
  }
}
