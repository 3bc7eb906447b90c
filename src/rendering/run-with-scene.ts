import type { Design } from '../core/design/types';
import type { Scene } from './scene';
import { createSceneLoader, type SceneSource } from './scene-loader';

/** Loads a design that is not open in the editor. The scene is disposed when `renderScene` returns. */
export async function runWithScene<Result>(
  source: SceneSource,
  design: Design,
  renderScene: (scene: Scene) => Result,
): Promise<Result> {
  const loader = await createSceneLoader(source, design);
  try {
    return renderScene(await loader.loadScene(design.content));
  } finally {
    loader.dispose();
  }
}
