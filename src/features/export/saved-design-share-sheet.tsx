import type { SkImage } from '@shopify/react-native-skia';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DesignSummary } from '../../core/library/types';
import { runWithScene } from '../../rendering/run-with-scene';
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
  const openAction = useOpenDesign();

  async function createImage(renderScene: SceneRenderer): Promise<SkImage> {
    return runWithScene({ readDesignFile, readTexture }, await loadDesign(summary.id), renderScene);
  }

  // The sheet edits the design, so it opens above the editor, which offers Undo and Save.
  async function openPainterSheet(): Promise<void> {
    if (await openAction.run(summary.id)) router.navigate('/painter-sheet');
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
