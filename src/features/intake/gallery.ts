import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

export type GalleryResult =
  /** `uri` is a temporary copy, which the receiver deletes. */
  { readonly kind: 'file'; readonly uri: string } | { readonly kind: 'gallery-failure' };

function convertPickerResult({ assets }: ImagePickerResult): GalleryResult | null {
  return assets?.[0] ? { kind: 'file', uri: assets[0].uri } : null;
}

/**
 * Opens the system picker, which needs no permission. Resolves to null on cancel and never rejects.
 * A browser opens its file chooser only if no `await` separates this call from the tap.
 */
export async function pickGalleryImage(): Promise<GalleryResult | null> {
  try {
    // At quality 1 both systems copy the file. Any lower value decodes it at full size.
    return convertPickerResult(await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 }));
  } catch (error) {
    console.warn(error);
    return { kind: 'gallery-failure' };
  }
}

/** Resolves to the pick that was made while Android had destroyed the activity, if there is one. */
export async function recoverGalleryImage(): Promise<GalleryResult | null> {
  const result = await getPendingResultAsync();
  if (!result) return null;
  return 'code' in result ? { kind: 'gallery-failure' } : convertPickerResult(result);
}
