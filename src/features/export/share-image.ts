import type { SkImage } from '@shopify/react-native-skia';

import { MAX_DESIGN_NAME_LENGTH } from '../../core/design/defaults';
import { appendNameSuffix } from '../../core/library/names';
import { encodeExport } from '../../rendering/export/page';
import type { Library } from '../../storage/open-library';

export const SHARE_FAILURE_MESSAGE = 'Couldn’t share the picture. Your design is unchanged.';

/** Opens the system share sheet with the result of `createImage`, in a file named "designName - subject.jpg". */
export async function shareImage(
  library: Library,
  { designName, subject }: { designName: string; subject?: string },
  createImage: () => Promise<SkImage>,
): Promise<void> {
  // Rendering blocks the JavaScript thread, so the progress indicator gets a frame first.
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
  const fileName = appendNameSuffix(designName, subject ? ` - ${subject}` : '', MAX_DESIGN_NAME_LENGTH);
  await library.shareJpeg(fileName, encodeExport(await createImage()));
}
