export const MATERIAL_CATEGORIES = [
  'brick',
  'stone',
  'wood',
  'plaster',
  'tile',
  'wallpaper',
  'concrete',
] as const;

/** `custom` lists every user texture, and is the category of one that belongs to no material. */
export const TEXTURE_CATEGORIES = [...MATERIAL_CATEGORIES, 'custom'] as const;

export type MaterialCategory = (typeof MATERIAL_CATEGORIES)[number];
export type TextureCategory = (typeof TEXTURE_CATEGORIES)[number];

export const TEXTURE_CATEGORY_LABELS: Readonly<Record<TextureCategory, string>> = {
  brick: 'Brick',
  stone: 'Stone',
  wood: 'Wood',
  plaster: 'Plaster',
  tile: 'Tile',
  wallpaper: 'Wallpaper',
  concrete: 'Concrete',
  custom: 'My textures',
};
