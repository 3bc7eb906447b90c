import type { ReactElement } from 'react';

import { ColorStrip, type ColorStripProps } from './color-strip';
import { Panel, type PanelProps } from './panel';
import { RegionList } from './region-list';

/** The regions over the color strip, so that a region is painted without a touch on the photo. */
export function RegionPanel({ onClose, onOpenFinishPanel }: PanelProps & ColorStripProps): ReactElement {
  return (
    <Panel heading="Regions" onClose={onClose}>
      <RegionList />
      <ColorStrip onOpenFinishPanel={onOpenFinishPanel} />
    </Panel>
  );
}
