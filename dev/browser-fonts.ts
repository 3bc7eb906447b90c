import { NotoEmoji_400Regular } from '@expo-google-fonts/noto-emoji/400Regular';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular';
import { NotoSansKR_400Regular } from '@expo-google-fonts/noto-sans-kr/400Regular';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';

import type { AssetModule, Platform, SystemFonts } from '../src/platform/types';

/**
 * The stand-ins for a phone's system fonts, in fallback order. CanvasKit has none of its own.
 * Noto Sans SC also covers kana, Cyrillic and basic Greek.
 */
const FONT_ASSET_BY_FAMILY_NAME: Readonly<Record<string, AssetModule>> = {
  'Noto Sans Arabic': NotoSansArabic_400Regular,
  'Noto Sans Hebrew': NotoSansHebrew_400Regular,
  'Noto Sans SC': NotoSansSC_400Regular,
  'Noto Sans KR': NotoSansKR_400Regular,
  'Noto Emoji': NotoEmoji_400Regular,
};

export async function loadBrowserFonts(readAsset: Platform['readAsset']): Promise<SystemFonts> {
  // The Skia module binds to CanvasKit when it is evaluated, which must follow the loading of CanvasKit.
  const { Skia } = await import('@shopify/react-native-skia');
  const { registerFonts } = await import('../src/rendering/export/fonts');
  const provider = Skia.TypefaceFontProvider.Make();
  await registerFonts(provider, FONT_ASSET_BY_FAMILY_NAME, readAsset);
  return { provider, familyNames: Object.keys(FONT_ASSET_BY_FAMILY_NAME) };
}
