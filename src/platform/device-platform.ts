import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform as NativePlatform } from 'react-native';

import {
  deleteTemporaryFilesBefore,
  deleteTemporaryUri,
  openUri,
  pickDirectory,
  pickFile,
} from './device-external-files';
import { createDeviceFileStore } from './device-file-store';
import type { AssetModule, Platform } from './types';

/** Android's family, then iOS's. Skia skips an unknown family and falls back to other scripts by itself. */
const SYSTEM_FONT_FAMILY_NAMES = ['sans-serif', 'Helvetica Neue'];

async function readAsset(assetModule: AssetModule): Promise<Uint8Array> {
  const asset = Asset.fromModule(assetModule);
  // An Android release build reports an image as downloaded, with a drawable resource name as its
  // localUri. An Asset constructed from the same descriptor copies the resource to a cache file.
  const { localUri } = await getDownloadableAsset(asset).downloadAsync();
  if (!localUri) throw new Error(`Asset "${asset.name}" has no localUri after downloadAsync.`);
  return new File(localUri).bytes();
}

/** One instance per URI, so that concurrent reads share one copy operation. */
const downloadableAssetByUri = new Map<string, Asset>();

function getDownloadableAsset({ name, type, hash, uri }: Asset): Asset {
  const asset = downloadableAssetByUri.get(uri) ?? new Asset({ name, type, hash, uri });
  downloadableAssetByUri.set(uri, asset);
  return asset;
}

export function createDevicePlatform(): Platform {
  const cache = createDeviceFileStore(Paths.cache);
  return {
    documents: createDeviceFileStore(Paths.document),
    cache,
    readUri: async (uri) => new File(uri).bytes(),
    openUri,
    deleteTemporaryUri,
    deleteTemporaryFilesBefore,
    readAsset,
    getFreeDiskSpace: async () => Paths.availableDiskSpace ?? null,
    pickFile,
    pickDirectory,
    loadSystemFonts: async () => ({
      provider: Skia.TypefaceFontProvider.Make(),
      familyNames: SYSTEM_FONT_FAMILY_NAMES,
    }),
    async shareFile(cachePath, mimeType) {
      // Given a type, iOS appends its preferred extension and shares "name.jpg.jpeg".
      await shareAsync(await cache.resolveUri(cachePath), NativePlatform.OS === 'ios' ? {} : { mimeType });
    },
    openSettings: () => Linking.openSettings(),
  };
}
