import type { ReactElement } from 'react';

import { ChipRow } from '../../../components/chip-row';
import { FieldRow } from '../../../components/text-field';
import { EMPTY_CONTENT } from '../../../core/design/defaults';
import type { PainterBrief } from '../../../core/design/types';
import { updateBrief } from '../../../core/handover/brief-edits';
import { parseAmount } from '../../../core/handover/parse-quantity';
import { getCoverage } from '../../../core/handover/quantity';
import { formatAmount, UNITS } from '../../../core/handover/units';
import { useEditor } from '../../editor/editor-context';
import { DraftField, type FormProps } from './draft-field';

const LOCATION_OPTIONS = [
  { value: 'interior', label: 'Inside' },
  { value: 'exterior', label: 'Outside' },
] as const;
const UNIT_OPTIONS = [
  { value: 'metric', label: 'Meters and liters' },
  { value: 'us', label: 'Feet and gallons' },
] as const;
const AMOUNT_FIELDS = [
  { key: 'coverageSquareMetersPerLiter', label: 'Coverage', dimension: 'coverage', flex: 4 },
  { key: 'doorSquareMeters', label: 'Door', dimension: 'area', flex: 3 },
  { key: 'windowSquareMeters', label: 'Window', dimension: 'area', flex: 3 },
] as const;

/** Pending text was typed under the previous units and location, so a change stores it first. */
function useChangeBrief(drafts: FormProps['drafts']): (changes: Partial<PainterBrief>) => void {
  const editor = useEditor();
  return (changes) => {
    drafts.commitDrafts();
    editor.updateContent(updateBrief(changes));
  };
}

/** Always in view, because an exterior that is taken for an interior gets too little paint. */
export function LocationChips({ drafts, brief }: FormProps): ReactElement {
  const changeBrief = useChangeBrief(drafts);
  return (
    <ChipRow
      label="Location"
      options={LOCATION_OPTIONS}
      value={brief.location}
      onChange={(location) => changeBrief({ location })}
    />
  );
}

/** The assumptions behind every quantity. A cleared field returns to its default. */
export function EstimateFields({ drafts, brief, format }: FormProps): ReactElement {
  const changeBrief = useChangeBrief(drafts);
  return (
    <>
      <ChipRow
        label="Units"
        options={UNIT_OPTIONS}
        value={format.unitSystem}
        onChange={(unitSystem) => changeBrief({ unitSystem })}
      />
      <FieldRow>
        {AMOUNT_FIELDS.map(({ key, label, dimension, flex }) => (
          <DraftField
            key={key}
            drafts={drafts}
            fieldId={key}
            label={`${label} (${UNITS[format.unitSystem][dimension].symbol})`}
            keyboardType="decimal-pad"
            storedText={formatAmount(brief[key] ?? getCoverage(brief), dimension, format)}
            createRecipe={(text) =>
              updateBrief({
                [key]: text ? parseAmount(text, dimension, format) : EMPTY_CONTENT.painterBrief[key],
              })
            }
            style={{ flex }}
          />
        ))}
      </FieldRow>
    </>
  );
}
