import { BUILT_IN_TEXTURE_DEFINITIONS, type BuiltInTextureId } from '../../core/texture/built-in-definitions';
import type { AssetModule } from '../../platform/types';

const ASSET_BY_TEXTURE_ID: Readonly<Record<BuiltInTextureId, AssetModule>> = {
  'brick-red': require('../../../assets/textures/brick-red.jpg'),
  'brick-reclaimed': require('../../../assets/textures/brick-reclaimed.jpg'),
  'brick-white': require('../../../assets/textures/brick-white.jpg'),
  'brick-buff': require('../../../assets/textures/brick-buff.jpg'),
  'brick-charcoal': require('../../../assets/textures/brick-charcoal.jpg'),
  'stone-fieldstone': require('../../../assets/textures/stone-fieldstone.jpg'),
  'stone-ledgestone': require('../../../assets/textures/stone-ledgestone.jpg'),
  'stone-limestone': require('../../../assets/textures/stone-limestone.jpg'),
  'stone-marble': require('../../../assets/textures/stone-marble.jpg'),
  'stone-slate': require('../../../assets/textures/stone-slate.jpg'),
  'wood-oak-plank': require('../../../assets/textures/wood-oak-plank.jpg'),
  'wood-walnut-slat': require('../../../assets/textures/wood-walnut-slat.jpg'),
  'wood-lap-siding': require('../../../assets/textures/wood-lap-siding.jpg'),
  'wood-board-and-batten': require('../../../assets/textures/wood-board-and-batten.jpg'),
  'wood-cedar-shingle': require('../../../assets/textures/wood-cedar-shingle.jpg'),
  'wood-barn-board': require('../../../assets/textures/wood-barn-board.jpg'),
  'plaster-stucco': require('../../../assets/textures/plaster-stucco.jpg'),
  'plaster-limewash': require('../../../assets/textures/plaster-limewash.jpg'),
  'plaster-venetian': require('../../../assets/textures/plaster-venetian.jpg'),
  'plaster-clay': require('../../../assets/textures/plaster-clay.jpg'),
  'tile-subway-white': require('../../../assets/textures/tile-subway-white.jpg'),
  'tile-zellige-green': require('../../../assets/textures/tile-zellige-green.jpg'),
  'tile-hexagon-marble': require('../../../assets/textures/tile-hexagon-marble.jpg'),
  'tile-herringbone-blue': require('../../../assets/textures/tile-herringbone-blue.jpg'),
  'tile-terracotta': require('../../../assets/textures/tile-terracotta.jpg'),
  'wallpaper-botanical': require('../../../assets/textures/wallpaper-botanical.jpg'),
  'wallpaper-grasscloth': require('../../../assets/textures/wallpaper-grasscloth.jpg'),
  'wallpaper-stripe': require('../../../assets/textures/wallpaper-stripe.jpg'),
  'wallpaper-deco-fan': require('../../../assets/textures/wallpaper-deco-fan.jpg'),
  'concrete-smooth': require('../../../assets/textures/concrete-smooth.jpg'),
  'concrete-panel': require('../../../assets/textures/concrete-panel.jpg'),
  'concrete-board-formed': require('../../../assets/textures/concrete-board-formed.jpg'),
  'concrete-block': require('../../../assets/textures/concrete-block.jpg'),
  'concrete-terrazzo': require('../../../assets/textures/concrete-terrazzo.jpg'),
};

export const BUILT_IN_TEXTURES = BUILT_IN_TEXTURE_DEFINITIONS.map((definition) => ({
  ...definition,
  asset: ASSET_BY_TEXTURE_ID[definition.id],
}));

export type BuiltInTexture = (typeof BUILT_IN_TEXTURES)[number];
