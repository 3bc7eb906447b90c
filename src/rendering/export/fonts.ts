import { Skia } from '@shopify/react-native-skia';

import type { AssetModule, Platform, SystemFonts } from '../../platform/types';

export type PrintFamily = 'Print Serif' | 'Print Sans' | 'Print Sans SemiBold';

export async function registerFonts(
  provider: SystemFonts['provider'],
  assetByFamilyName: Readonly<Record<string, AssetModule>>,
  readAsset: Platform['readAsset'],
): Promise<void> {
  await Promise.all(
    Object.entries(assetByFamilyName).map(async ([familyName, assetModule]) => {
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
        Skia.Data.fromBytes(await readAsset(assetModule)),
      );
      if (!typeface) throw new Error(`Cannot decode the font of family "${familyName}".`);
      provider.registerFont(typeface, familyName);
    }),
  );
}
