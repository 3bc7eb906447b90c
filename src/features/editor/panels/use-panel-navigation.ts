import { useCallback, useState } from 'react';

import type { FinishTab } from './finish-panel';
import type { PanelId } from './view-bar';

interface PanelNavigation {
  /** Null while the tools show. */
  panelId: PanelId | null;
  /** The tab on which the finish panel opens. */
  finishTab: FinishTab;
  openPanel: (panelId: PanelId | null) => void;
  openFinishPanel: (tab: FinishTab) => void;
  /** Returns from the finish panel to the panel that opened it, and from any other to the tools. */
  closePanel: () => void;
}

/** `onLeave` is memoized, and is called before the user leaves a panel. */
export function usePanelNavigation(hasSelection: boolean, onLeave: () => void): PanelNavigation {
  const [stack, setStack] = useState<readonly PanelId[]>([]);
  const [finishTab, setFinishTab] = useState<FinishTab>('color');
  const panelId = stack.at(-1) ?? null;
  if (panelId === 'finish' && !hasSelection) setStack(stack.slice(0, -1));

  return {
    panelId,
    finishTab,
    openPanel: useCallback(
      (newPanelId) => {
        onLeave();
        setStack(newPanelId ? [newPanelId] : []);
      },
      [onLeave],
    ),
    openFinishPanel: (tab) => {
      setFinishTab(tab);
      setStack([...stack, 'finish']);
    },
    closePanel: () => {
      onLeave();
      setStack(stack.slice(0, -1));
    },
  };
}
