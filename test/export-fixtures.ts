import { readFile } from 'node:fs/promises';

import { Skia } from '@shopify/react-native-skia';

import type { SystemFonts } from '../src/platform/types';
import { registerFonts } from '../src/rendering/export/fonts';
import { createSceneLoader } from '../src/rendering/scene-loader';

const PRINT_FONT_PATHS = {
  'Print Serif': 'newsreader/500Medium/Newsreader_500Medium.ttf',
  'Print Sans': 'libre-franklin/400Regular/LibreFranklin_400Regular.ttf',
  'Print Sans SemiBold': 'libre-franklin/600SemiBold/LibreFranklin_600SemiBold.ttf',
};
const FALLBACK_FONT_PATHS = {
  Arabic: 'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  Hebrew: 'noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf',
  Chinese: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  Korean: 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  Emoji: 'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
};

export async function loadTestFonts(): Promise<SystemFonts> {
  const provider = Skia.TypefaceFontProvider.Make();
  await registerFonts(
    provider,
    { ...PRINT_FONT_PATHS, ...FALLBACK_FONT_PATHS },
    async (path) => new Uint8Array(await readFile(`node_modules/@expo-google-fonts/${path}`)),
  );
  return { provider, familyNames: Object.keys(FALLBACK_FONT_PATHS) };
}

export async function readBuiltInTexture(textureId: string) {
  return { bytes: new Uint8Array(await readFile(`assets/textures/${textureId}.jpg`)), widthMeters: 1.8 };
}

export function createPhotoLoader(photo: Buffer) {
  return createSceneLoader(
    { readDesignFile: async () => new Uint8Array(photo), readTexture: readBuiltInTexture },
    { id: 'design', baseImagePath: 'photo.jpg' },
  );
}
