import type { BuiltInTextureId } from '../../src/core/texture/built-in-definitions';
import { BUFF_BRICK, CHARCOAL_BRICK, RECLAIMED_BRICK, RED_BRICK, WHITE_BRICK } from './materials/brick';
import {
  BOARD_FORMED_CONCRETE,
  CONCRETE_BLOCKS,
  CONCRETE_PANELS,
  SMOOTH_CONCRETE,
  TERRAZZO,
} from './materials/concrete';
import { MARBLE_SLAB } from './materials/marble';
import { CLAY_PLASTER, LIMEWASH, STUCCO, VENETIAN_PLASTER } from './materials/plaster';
import { FIELDSTONE, LEDGESTONE, LIMESTONE, SLATE } from './materials/stone';
import {
  BLUE_HERRINGBONE,
  GREEN_ZELLIGE,
  MARBLE_HEXAGONS,
  TERRACOTTA,
  WHITE_SUBWAY_TILE,
} from './materials/tile';
import { BOTANICAL_WALLPAPER, DECO_FANS, GRASSCLOTH, LINEN_STRIPE } from './materials/wallpaper';
import {
  BARN_BOARDS,
  BOARD_AND_BATTEN,
  CEDAR_SHINGLES,
  LAP_SIDING,
  OAK_PLANKS,
  WALNUT_SLATS,
} from './materials/wood';
import type { Material } from './texel';

export const MATERIAL_BY_TEXTURE_ID: Readonly<Record<BuiltInTextureId, Material>> = {
  'brick-red': RED_BRICK,
  'brick-reclaimed': RECLAIMED_BRICK,
  'brick-white': WHITE_BRICK,
  'brick-buff': BUFF_BRICK,
  'brick-charcoal': CHARCOAL_BRICK,
  'stone-fieldstone': FIELDSTONE,
  'stone-ledgestone': LEDGESTONE,
  'stone-limestone': LIMESTONE,
  'stone-marble': MARBLE_SLAB,
  'stone-slate': SLATE,
  'wood-oak-plank': OAK_PLANKS,
  'wood-walnut-slat': WALNUT_SLATS,
  'wood-lap-siding': LAP_SIDING,
  'wood-board-and-batten': BOARD_AND_BATTEN,
  'wood-cedar-shingle': CEDAR_SHINGLES,
  'wood-barn-board': BARN_BOARDS,
  'plaster-stucco': STUCCO,
  'plaster-limewash': LIMEWASH,
  'plaster-venetian': VENETIAN_PLASTER,
  'plaster-clay': CLAY_PLASTER,
  'tile-subway-white': WHITE_SUBWAY_TILE,
  'tile-zellige-green': GREEN_ZELLIGE,
  'tile-hexagon-marble': MARBLE_HEXAGONS,
  'tile-herringbone-blue': BLUE_HERRINGBONE,
  'tile-terracotta': TERRACOTTA,
  'wallpaper-botanical': BOTANICAL_WALLPAPER,
  'wallpaper-grasscloth': GRASSCLOTH,
  'wallpaper-stripe': LINEN_STRIPE,
  'wallpaper-deco-fan': DECO_FANS,
  'concrete-smooth': SMOOTH_CONCRETE,
  'concrete-panel': CONCRETE_PANELS,
  'concrete-board-formed': BOARD_FORMED_CONCRETE,
  'concrete-block': CONCRETE_BLOCKS,
  'concrete-terrazzo': TERRAZZO,
};
