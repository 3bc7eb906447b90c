import { useEffect } from 'react';

import { useSession, useToolState } from '../session/session-context';
import type { AuxiliaryToolId } from '../session/tool-controller';

/** Returns whether the tool is active, and its toggle. The tool ends when its control leaves the screen. */
export function useAuxiliaryTool(toolId: AuxiliaryToolId): [boolean, () => void] {
  const { tools } = useSession();
  const isActive = useToolState(({ auxiliaryToolId }) => auxiliaryToolId === toolId);
  useEffect(() => () => tools.setAuxiliaryTool(null), [tools]);
  return [isActive, () => tools.setAuxiliaryTool(isActive ? null : toolId)];
}
