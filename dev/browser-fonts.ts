import { LibreFranklin_400Regular } from '@expo-google-fonts/libre-franklin/400Regular';

import type { AssetModule, Platform, SystemFonts } from '../src/platform/types';

/** The stand-ins for a phone's system fonts, in fallback order. CanvasKit has none of its own. */
const FONT_ASSET_BY_FAMILY_NAME: Readonly<Record<string, AssetModule>> = {
  'System Latin': LibreFranklin_400Regular,
};

export async function loadBrowserFonts(readAsset: Platform['readAsset']): Promise<SystemFonts> {
  // The Skia module binds to CanvasKit when it is evaluated, which must follow the loading of CanvasKit.
  const { Skia } = await import('@shopify/react-native-skia');
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [familyName, assetModule] of Object.entries(FONT_ASSET_BY_FAMILY_NAME)) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(await readAsset(assetModule)),
    );
    if (!typeface) throw new Error(`Cannot decode the font of family "${familyName}".`);
    provider.registerFont(typeface, familyName);
  }
  return { provider, familyNames: Object.keys(FONT_ASSET_BY_FAMILY_NAME) };
}
