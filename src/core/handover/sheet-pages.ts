import { describeColor, listColorDetails } from '../color/describe-color';
import type { DesignContent, PainterBrief, Region, Sheen } from '../design/types';
import { formatCount } from '../format-count';
import { createFinishSchedule, getSpecification, type ScheduleEntry } from './finish-schedule';
import { chooseCans, computeLiters, computeNetArea, getCoverage, WASTE_PERCENT } from './quantity';
import { formatQuantity, type UnitFormat } from './units';

const ENTRIES_PER_PAGE = 12;
export const MAX_NOTE_LENGTH = 600;
const MAX_NOTE_LINE_COUNT = 12;
const SAMPLE_ADVICE = 'Screens shift color. Test a real sample on the wall before you buy.';

export const SHEEN_LABELS: Readonly<Record<Sheen, string>> = {
  flat: 'Flat',
  matte: 'Matte',
  eggshell: 'Eggshell',
  satin: 'Satin',
  'semi-gloss': 'Semi-gloss',
  gloss: 'Gloss',
};

interface QuantityText {
  /** Such as "Buy 1 × 2.5 L". */
  readonly purchase: string;
  /** Such as "2.2 L for 10 m²". */
  readonly basis: string;
}

export interface SheetEntry extends ScheduleEntry {
  readonly title: string;
  /** Brand, code and hex. */
  readonly identifiers: readonly string[];
  /** Sheen and coats. */
  readonly application: readonly string[];
  readonly quantity: QuantityText | null;
}

/** The text of one page of the painter's sheet. */
export interface SheetPage {
  readonly subtitle: string;
  readonly title: string;
  readonly entries: readonly SheetEntry[];
  readonly noteLines: readonly string[];
  readonly footnotes: readonly string[];
}

interface SheetOptions {
  readonly format: UnitFormat;
  readonly getTextureName: (textureId: string) => string;
}

function describeQuantity(
  regions: readonly Region[],
  coatCount: number,
  brief: PainterBrief,
  format: UnitFormat,
): QuantityText | null {
  const areas = regions
    .map(({ measurement }) => computeNetArea(measurement, brief) ?? 0)
    .filter((area) => area > 0);
  if (areas.length === 0) return null;
  const totalArea = areas.reduce((sum, area) => sum + area);
  const liters = computeLiters(totalArea, coatCount, brief);
  const cans = chooseCans(liters, format.unitSystem).map(
    ({ count, label }) => `${count} × ${label.replace('.', format.decimalSeparator)}`,
  );
  const caveat =
    areas.length < regions.length ? ` (only ${areas.length} of ${regions.length} areas measured)` : '';
  return {
    purchase: `Buy ${cans.join(' + ')}`,
    basis: `${formatQuantity(liters, 'volume', format)} for ${formatQuantity(totalArea, 'area', format)}${caveat}`,
  };
}

function describeEntry(
  entry: ScheduleEntry,
  brief: PainterBrief,
  { format, getTextureName }: SheetOptions,
): SheetEntry {
  const { material, regions } = entry;
  if (material.type === 'texture') {
    return {
      ...entry,
      title: getTextureName(material.textureId),
      identifiers: ['Texture'],
      application: [],
      quantity: null,
    };
  }
  const { sheen, coatCount } = getSpecification(brief, material.color);
  return {
    ...entry,
    title: describeColor(material.color),
    identifiers: listColorDetails(material.color),
    application: [...(sheen ? [SHEEN_LABELS[sheen]] : []), formatCount(coatCount, 'coat')],
    quantity: describeQuantity(regions, coatCount, brief, format),
  };
}

/** Drops blank lines and joins the lines beyond the limit, which bounds the note's height. */
function splitNote(note: string): string[] {
  const lines = note
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const lastLine = lines.splice(MAX_NOTE_LINE_COUNT - 1).join(' / ');
  return lastLine ? [...lines, lastLine] : lines;
}

/** Each page is shared on its own, so each has the note. A design without finishes has no page. */
export function createSheetPages(
  title: string,
  { regions, painterBrief: brief }: DesignContent,
  options: SheetOptions,
): SheetPage[] {
  const allEntries = createFinishSchedule(regions).map((entry) => describeEntry(entry, brief, options));
  const pageCount = Math.ceil(allEntries.length / ENTRIES_PER_PAGE);
  const coverage = formatQuantity(getCoverage(brief), 'coverage', options.format);
  const quantityFootnote = `Quantities are estimates at ${coverage}, without doors and windows, and with ${WASTE_PERCENT}% to spare.`;
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const entries = allEntries.slice(pageIndex * ENTRIES_PER_PAGE, (pageIndex + 1) * ENTRIES_PER_PAGE);
    return {
      subtitle: `Paint specification${pageCount > 1 ? ` · Page ${pageIndex + 1} of ${pageCount}` : ''}`,
      title,
      entries,
      noteLines: splitNote(brief.note),
      footnotes: entries.some(({ quantity }) => quantity)
        ? [SAMPLE_ADVICE, quantityFootnote]
        : [SAMPLE_ADVICE],
    };
  });
}
