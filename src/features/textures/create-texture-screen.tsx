import { type ReactElement, useState } from 'react';

import type { RgbaImage } from '../../core/geometry/types';
import { ImageIntake } from '../intake/image-intake';
import { TextureForm } from './texture-form';

/** Pixels. */
const MAX_TILE_EDGE = 1024;

export function CreateTextureScreen(): ReactElement {
  const [photo, setPhoto] = useState<RgbaImage | null>(null);
  if (photo) return <TextureForm photo={photo} />;
  return (
    <ImageIntake
      title="Create texture"
      hint="Photograph the surface straight on, from a step away, in even light."
      cropShape="square"
      maxEdge={MAX_TILE_EDGE}
      confirmLabel="Use photo"
      onComplete={setPhoto}
    />
  );
}
