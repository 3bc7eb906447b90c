import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EMPTY_CONTENT, MAX_IMAGE_EDGE } from '../../core/design/defaults';
import type { Design } from '../../core/design/types';
import type { RgbaImage } from '../../core/geometry/types';
import { runInDisposalScope } from '../../rendering/disposal-scope';
import { createImageFromRgba, encodeJpeg } from '../../rendering/image-codec';
import { useLibrary } from '../../storage/library-context';
import { useEditor } from '../editor/editor-context';
import { ImageIntake } from './image-intake';

const BASE_IMAGE_PATH = 'photo.jpg';
const BASE_IMAGE_QUALITY = 95;

export function IntakeScreen(): ReactElement {
  const library = useLibrary();
  const editor = useEditor();

  async function createDesign(photo: RgbaImage): Promise<void> {
    const createdAt = new Date().toISOString();
    const design: Design = {
      id: randomUUID(),
      name: library.getNextDesignName(),
      sourceType: 'photo',
      templateId: null,
      baseImagePath: BASE_IMAGE_PATH,
      width: photo.width,
      height: photo.height,
      createdAt,
      updatedAt: createdAt,
      content: EMPTY_CONTENT,
    };
    // The file is encoded from bare pixels, so it cannot carry the original's metadata.
    const bytes = runInDisposalScope((track) =>
      encodeJpeg(track(createImageFromRgba(photo)), BASE_IMAGE_QUALITY),
    );
    await library.writeDesignFile(design.id, BASE_IMAGE_PATH, bytes);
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
