import { getLastRequest, replaceLastShape, setMask } from '../design/masks';
import type { ContentRecipe } from '../design/regions';
import type { RasterShape, SelectionBarrier, SelectionRequest } from '../design/types';
import type { ToolHost } from './types';

const NEAR_FULL_COVERAGE_RATIO = 0.9;

interface SelectionSettings {
  barriers?: readonly SelectionBarrier[];
  isPreview?: boolean;
}

export function getActiveRequest(host: ToolHost): SelectionRequest | null {
  const region = host.getActiveRegion();
  return region && getLastRequest(region.mask);
}

export async function computeSelectionShape(
  host: ToolHost,
  request: SelectionRequest,
  { barriers = host.getContent().barriers, isPreview = false }: SelectionSettings = {},
): Promise<RasterShape | null> {
  const selection = await host.computeSelection(request, barriers, isPreview);
  if (selection && !isPreview && selection.coverageRatio > NEAR_FULL_COVERAGE_RATIO) {
    host.showNotice('Selection covers almost the whole photo');
  }
  return selection?.shape ?? null;
}

/** Resolves to a recipe that replaces the active region's last shape, or to null when `request` selects nothing. */
export async function recomputeSelection(
  host: ToolHost,
  request: SelectionRequest,
  settings?: SelectionSettings,
): Promise<ContentRecipe | null> {
  const region = host.getActiveRegion();
  const shape = await computeSelectionShape(host, request, settings);
  return region && shape && setMask(region.id, replaceLastShape(region.mask, shape));
}
