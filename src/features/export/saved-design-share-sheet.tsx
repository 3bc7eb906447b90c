import type { SkImage } from '@shopify/react-native-skia';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DesignSummary } from '../../core/library/types';
import { createSceneLoader } from '../../rendering/scene-loader';
import { useLibrary } from '../../storage/library-context';
import { useOpenDesign } from '../designs/use-open-design';
import { useTextureSource } from '../textures/use-texture-source';
import { type SceneRenderer, ShareSheet } from './share-sheet';

interface SavedDesignShareSheetProps {
  summary: DesignSummary;
  onClose: () => void;
}

/** Shares the saved version of a design that is not open. */
export function SavedDesignShareSheet({ summary, onClose }: SavedDesignShareSheetProps): ReactElement {
  const { loadDesign, readDesignFile } = useLibrary();
  const { readTexture } = useTextureSource();
  const opening = useOpenDesign();

  async function createImage(renderScene: SceneRenderer): Promise<SkImage> {
    const design = await loadDesign(summary.id);
    const loader = await createSceneLoader({ readDesignFile, readTexture }, design);
    try {
      return renderScene(await loader.loadScene(design.content));
    } finally {
      loader.dispose();
    }
  }

  // The sheet edits the design, so it opens above the editor, which offers Undo and Save.
  async function openPainterSheet(): Promise<void> {
    if (await opening.run(summary.id)) router.navigate('/painter-sheet');
  }

  return (
    <ShareSheet
      designName={summary.name}
      createImage={createImage}
      onOpenPainterSheet={openPainterSheet}
      onClose={onClose}
    />
  );
}
