import type { SelectionRequest } from '../../../core/design/types';
import type { RasterSelection, ToolHost } from '../../../core/tools/types';
import { getImageSize } from '../../../rendering/image-sampling';
import type { SceneLoader } from '../../../rendering/scene-loader';
import type { PhotoSelector, SelectionResult } from '../../../rendering/selection/photo-selector';
import { type EditorStore, getActiveRegion } from '../editor-store';
import type { MaskFiles } from './mask-files';

interface ToolHostDependencies extends Pick<ToolHost, 'showNotice' | 'createId'> {
  editor: EditorStore;
  loader: SceneLoader;
  selector: PhotoSelector;
  maskFiles: MaskFiles;
}

export function createToolHost({
  editor,
  loader,
  selector,
  maskFiles,
  showNotice,
  createId,
}: ToolHostDependencies): Omit<ToolHost, 'getOptions'> {
  function registerSelection(
    result: SelectionResult | null,
    request: SelectionRequest | null,
    isPreview: boolean,
  ): RasterSelection | null {
    if (!result) return null;
    const { mask, coverageRatio } = result;
    return {
      shape: { kind: 'raster', maskPath: maskFiles.addMask(mask, isPreview), bounds: mask.bounds, request },
      coverageRatio,
    };
  }

  return {
    imageSize: getImageSize(loader.photo),
    getContent: () => editor.getContent(),
    getActiveRegion: () => getActiveRegion(editor.state.getState()),
    async findRegionsAt(point) {
      const regions = editor.getContent().regions.filter(({ visible }) => visible);
      const coverages = await Promise.all(regions.map(({ mask }) => loader.getCoverage(mask, point)));
      return regions.filter((_, index) => coverages[index] >= 0.5).reverse();
    },
    computeSelection: async (request, barriers, isPreview) =>
      registerSelection(await selector.select(request, barriers, { isPreview }), request, isPreview),
    computeInsideEdges: async (stroke) =>
      registerSelection(await selector.selectInsideEdges(stroke, editor.getContent().barriers), null, false),
    previewContent: (recipe) => editor.previewContent(recipe),
    updateContent: (recipe) => editor.updateContent(recipe),
    selectRegions: (regionIds) => editor.selectRegions(regionIds),
    showNotice,
    createId,
  };
}
