import type { Size } from '../geometry/types';
import type { Design, DesignContent, Finish, MaskShape, Region, SelectionMode } from './types';

export const MAX_DESIGN_NAME_LENGTH = 60;
/** Applies to regions, options, palettes and textures. */
export const MAX_NAME_LENGTH = 40;
/** Pixels. Applies to base images and exports. */
export const MAX_IMAGE_EDGE = 2048;
export const DEFAULT_OPACITY = 85;

export const NO_FINISH: Finish = { type: 'none' };

export const EMPTY_CONTENT: DesignContent = {
  regions: [],
  barriers: [],
  variants: [],
  lighting: { whitePoint: null, brightness: 0 },
  painterBrief: {
    note: '',
    location: 'interior',
    unitSystem: null,
    coverageSquareMetersPerLiter: null,
    doorSquareMeters: 1.8,
    windowSquareMeters: 1.2,
    specificationByPaintKey: {},
  },
};

/** A design without regions. The caller writes the photo to its `baseImagePath`. */
export function createPhotoDesign(id: string, name: string, { width, height }: Size): Design {
  const createdAt = new Date().toISOString();
  return {
    id,
    name,
    sourceType: 'photo',
    templateId: null,
    baseImagePath: 'photo.jpg',
    width,
    height,
    createdAt,
    updatedAt: createdAt,
    content: EMPTY_CONTENT,
  };
}

export function createRegion(
  id: string,
  name: string,
  selectionMode: SelectionMode,
  base: MaskShape,
): Region {
  return {
    id,
    name,
    visible: true,
    selectionMode,
    mask: { base, edits: [] },
    finish: NO_FINISH,
    perspective: null,
    albedoHex: null,
    measurement: null,
  };
}
