import { router, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAsyncAction } from '../../components/use-async-action';
import { pickGalleryImage, type GalleryResult } from './gallery';
import { IMPORT_FAILURE_TITLE } from './import-failure';

export type IntakeSource = GalleryResult | { readonly kind: 'camera' };

export interface IntakeActions {
  takePhoto: () => void;
  chooseFromGallery: () => void;
}

// Not a route parameter: the intake deletes its source file, so a deep link must not be able to name one.
let pendingSource: IntakeSource | null = null;

/** Opens `route`, whose `ImageIntake` begins at `source`. */
export function startIntake(route: Href, source: IntakeSource): void {
  pendingSource = source;
  router.navigate(route);
}

/** Returns the source that `startIntake` passed to this screen, or null if the screen was opened directly. */
export function useInitialSource(): IntakeSource | null {
  const [source] = useState(pendingSource);
  useEffect(() => {
    pendingSource = null;
  }, []);
  return source;
}

export function useStartIntake(route: Href): IntakeActions {
  const galleryAction = useAsyncAction(async () => {
    const result = await pickGalleryImage();
    if (result) startIntake(route, result);
  }, IMPORT_FAILURE_TITLE);
  return {
    takePhoto: () => startIntake(route, { kind: 'camera' }),
    chooseFromGallery: () => void galleryAction.run(),
  };
}
