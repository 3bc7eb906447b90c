import { castDraft } from 'immer';

import { createPaintColor, isSamePaint, type PaintIdentity } from '../color/paint-color';
import type { PaintColor } from '../color/types';
import { listFinishes } from '../design/finishes';
import { type ContentRecipe, updateRegions } from '../design/regions';
import type { PainterBrief, PaintSpecification, WallMeasurement } from '../design/types';
import { createFinishSchedule, DEFAULT_SPECIFICATION, getPaintKey } from './finish-schedule';

export const BLANK_MEASUREMENT: WallMeasurement = {
  widthMeters: 0,
  heightMeters: 0,
  doorCount: 0,
  windowCount: 0,
};

export function updateBrief(changes: Partial<PainterBrief>): ContentRecipe {
  return ({ painterBrief }) => Object.assign(painterBrief, changes);
}

export function updateSpecification(color: PaintColor, changes: Partial<PaintSpecification>): ContentRecipe {
  const paintKey = getPaintKey(color);
  return ({ painterBrief: { specificationByPaintKey } }) => {
    specificationByPaintKey[paintKey] ??= { ...DEFAULT_SPECIFICATION };
    Object.assign(specificationByPaintKey[paintKey], changes);
  };
}

export function updateMeasurement(regionId: string, changes: Partial<WallMeasurement>): ContentRecipe {
  return updateRegions([regionId], (region) => {
    const measurement = Object.assign(region.measurement ?? { ...BLANK_MEASUREMENT }, changes);
    region.measurement = Object.values(measurement).some(Boolean) ? measurement : null;
  });
}

/** Changes the name, brand or code of the paint on a region, in every region and variant that has the paint. */
export function updatePaintIdentity(regionId: string, changes: PaintIdentity): ContentRecipe {
  return (content) => {
    const { specificationByPaintKey } = content.painterBrief;
    const entry = createFinishSchedule(content.regions).find((candidate) =>
      candidate.regions.some(({ id }) => id === regionId),
    );
    if (entry?.material.type !== 'color') return;
    const color = createPaintColor(entry.material.color.hex, { ...entry.material.color, ...changes });
    const specification = specificationByPaintKey[getPaintKey(entry.material.color)];
    if (specification && !isSamePaint(color, entry.material.color))
      specificationByPaintKey[getPaintKey(color)] = { ...specification };
    const previousColors = entry.regions.flatMap(({ finish }) =>
      finish.type === 'color' ? finish.color : [],
    );
    for (const finish of castDraft(listFinishes(content))) {
      if (finish.type !== 'color' || isSamePaint(finish.color, color)) continue;
      if (previousColors.some((previousColor) => isSamePaint(finish.color, previousColor)))
        finish.color = color;
    }
  };
}
