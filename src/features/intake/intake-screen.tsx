import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { createPhotoDesign, MAX_IMAGE_EDGE } from '../../core/design/defaults';
import type { RgbaImage } from '../../core/geometry/types';
import { encodeRgbaAsJpeg } from '../../rendering/image-codec';
import { useLibrary } from '../../storage/library-context';
import { useEditor } from '../editor/editor-context';
import { ImageIntake } from './image-intake';

const BASE_IMAGE_QUALITY = 95;

export function IntakeScreen(): ReactElement {
  const library = useLibrary();
  const editor = useEditor();

  async function createDesign(photo: RgbaImage): Promise<void> {
    const design = createPhotoDesign(randomUUID(), library.getNextDesignName(), photo);
    // The file is encoded from bare pixels, so it cannot carry the original's metadata.
    const bytes = encodeRgbaAsJpeg(photo, BASE_IMAGE_QUALITY);
    await library.writeDesignFile(design.id, design.baseImagePath, bytes);
    editor.openDesign(design, { isSaved: false });
    router.replace('/editor');
  }

  return (
    <ImageIntake
      title="New design"
      hint="Fit the whole wall in the picture. Daylight gives the truest color."
      cropShape="free"
      maxEdge={MAX_IMAGE_EDGE}
      confirmLabel="Use photo"
      onComplete={createDesign}
    />
  );
}
