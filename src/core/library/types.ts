import type { PaintColor } from '../color/types';
import type { Design } from '../design/types';
import type { TextureCategory } from '../texture/categories';

// Timestamps are ISO 8601 strings. Paths are relative to the document store.

export interface DesignSummary {
  readonly id: string;
  readonly name: string;
  readonly updatedAt: string;
  /** Changes with every save, so an image cache never shows an outdated thumbnail. */
  readonly thumbnailPath: string;
}

export interface DesignDraft {
  /** `updatedAt` is the time of the draft. */
  readonly design: Design;
  /** Whether the design also has a saved version. */
  readonly isSaved: boolean;
}

export const PALETTE_COLOR_SOURCES = ['manual', 'camera', 'extracted'] as const;

export type PaletteColorSource = (typeof PALETTE_COLOR_SOURCES)[number];

/** `hex` is unique within a palette and identifies the color there. */
export interface PaletteColor extends PaintColor {
  readonly source: PaletteColorSource;
}

export interface Palette {
  readonly id: string;
  readonly name: string;
  readonly colors: readonly PaletteColor[];
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface UserTexture {
  readonly id: string;
  readonly name: string;
  readonly category: TextureCategory;
  /** The physical width of one tile. */
  readonly widthMeters: number;
  readonly imagePath: string;
  readonly createdAt: string;
}

export interface ColorCatalog {
  readonly id: string;
  readonly name: string;
  readonly colorCount: number;
  readonly createdAt: string;
}
