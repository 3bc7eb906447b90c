import type { MaterialCategory } from './categories';

interface BuiltInTextureDefinition {
  /** Stored in users' designs: never rename or reuse one. Also the base name of the image file. */
  readonly id: string;
  readonly name: string;
  readonly category: MaterialCategory;
  /** The side of the square tile on a real wall. */
  readonly widthMeters: number;
}

export const BUILT_IN_TEXTURE_DEFINITIONS = [
  { id: 'brick-red', name: 'Red brick', category: 'brick', widthMeters: 1.8 },
  { id: 'brick-reclaimed', name: 'Reclaimed brick', category: 'brick', widthMeters: 1.8 },
  { id: 'brick-white', name: 'White brick', category: 'brick', widthMeters: 1.8 },
  { id: 'brick-buff', name: 'Buff brick', category: 'brick', widthMeters: 1.8 },
  { id: 'brick-charcoal', name: 'Charcoal brick', category: 'brick', widthMeters: 1.8 },
  { id: 'stone-fieldstone', name: 'Fieldstone', category: 'stone', widthMeters: 2.4 },
  { id: 'stone-ledgestone', name: 'Ledgestone', category: 'stone', widthMeters: 1.6 },
  { id: 'stone-limestone', name: 'Limestone', category: 'stone', widthMeters: 2.4 },
  { id: 'stone-marble', name: 'White marble', category: 'stone', widthMeters: 2.4 },
  { id: 'stone-slate', name: 'Stacked slate', category: 'stone', widthMeters: 1.6 },
  { id: 'wood-oak-plank', name: 'Oak planks', category: 'wood', widthMeters: 1.8 },
  { id: 'wood-walnut-slat', name: 'Walnut slats', category: 'wood', widthMeters: 1.6 },
  { id: 'wood-lap-siding', name: 'Lap siding', category: 'wood', widthMeters: 2.4 },
  { id: 'wood-board-and-batten', name: 'Board and batten', category: 'wood', widthMeters: 2.4 },
  { id: 'wood-cedar-shingle', name: 'Cedar shingles', category: 'wood', widthMeters: 1.8 },
  { id: 'wood-barn-board', name: 'Barn wood', category: 'wood', widthMeters: 1.8 },
  { id: 'plaster-stucco', name: 'Stucco', category: 'plaster', widthMeters: 1.2 },
  { id: 'plaster-limewash', name: 'Limewash', category: 'plaster', widthMeters: 2.4 },
  { id: 'plaster-venetian', name: 'Venetian plaster', category: 'plaster', widthMeters: 2.4 },
  { id: 'plaster-clay', name: 'Clay plaster', category: 'plaster', widthMeters: 2 },
  { id: 'tile-subway-white', name: 'White subway', category: 'tile', widthMeters: 1.2 },
  { id: 'tile-zellige-green', name: 'Green zellige', category: 'tile', widthMeters: 1.4 },
  { id: 'tile-hexagon-marble', name: 'Marble hexagon', category: 'tile', widthMeters: 1.2 },
  { id: 'tile-herringbone-blue', name: 'Blue herringbone', category: 'tile', widthMeters: 1.4 },
  { id: 'tile-terracotta', name: 'Terracotta', category: 'tile', widthMeters: 1.6 },
  { id: 'wallpaper-botanical', name: 'Botanical', category: 'wallpaper', widthMeters: 0.9 },
  { id: 'wallpaper-grasscloth', name: 'Grasscloth', category: 'wallpaper', widthMeters: 0.9 },
  { id: 'wallpaper-stripe', name: 'Linen stripe', category: 'wallpaper', widthMeters: 0.9 },
  { id: 'wallpaper-deco-fan', name: 'Deco fans', category: 'wallpaper', widthMeters: 0.9 },
  { id: 'concrete-smooth', name: 'Smooth concrete', category: 'concrete', widthMeters: 2.4 },
  { id: 'concrete-panel', name: 'Concrete panels', category: 'concrete', widthMeters: 2.4 },
  { id: 'concrete-board-formed', name: 'Board-formed', category: 'concrete', widthMeters: 2.1 },
  { id: 'concrete-block', name: 'Concrete block', category: 'concrete', widthMeters: 2 },
  { id: 'concrete-terrazzo', name: 'Terrazzo', category: 'concrete', widthMeters: 1.2 },
] as const satisfies readonly BuiltInTextureDefinition[];

export type BuiltInTextureId = (typeof BUILT_IN_TEXTURE_DEFINITIONS)[number]['id'];
