import { FONT_ASSETS } from '../../components/theme';
import type { AssetModule, Platform, SystemFonts } from '../../platform/types';
import { type PrintFamily, registerFonts } from '../../rendering/export/fonts';

const ASSET_BY_FAMILY: Readonly<Record<PrintFamily, AssetModule>> = {
  'Print Serif': FONT_ASSETS.Newsreader_500Medium,
  'Print Sans': FONT_ASSETS.LibreFranklin_400Regular,
  'Print Sans SemiBold': FONT_ASSETS.LibreFranklin_600SemiBold,
};

const fontsByPlatform = new WeakMap<Platform, Promise<SystemFonts>>();

async function createPrintFonts(platform: Platform): Promise<SystemFonts> {
  const fonts = await platform.loadSystemFonts();
  await registerFonts(fonts.provider, ASSET_BY_FAMILY, platform.readAsset);
  return fonts;
}

/** Resolves to the app's typefaces, backed by the system's. They load once, and again after a failure. */
export function loadPrintFonts(platform: Platform): Promise<SystemFonts> {
  const fonts = fontsByPlatform.get(platform) ?? createPrintFonts(platform);
  fontsByPlatform.set(platform, fonts);
  fonts.catch(() => fontsByPlatform.delete(platform));
  return fonts;
}
