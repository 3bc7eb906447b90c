import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../../components/error-text';
import { Text } from '../../../components/text';
import { FieldRow } from '../../../components/text-field';
import { SPACING } from '../../../components/theme';
import type { Region } from '../../../core/design/types';
import { BLANK_MEASUREMENT, updateMeasurement } from '../../../core/handover/brief-edits';
import { parseLength, parseOpeningCount } from '../../../core/handover/parse-quantity';
import { computeNetArea } from '../../../core/handover/quantity';
import { formatLength, formatQuantity, UNITS } from '../../../core/handover/units';
import { DraftField, type FormProps } from './draft-field';

const LENGTH_FIELDS = [
  { key: 'widthMeters', label: 'Width' },
  { key: 'heightMeters', label: 'Height' },
] as const;
const COUNT_FIELDS = [
  { key: 'doorCount', label: 'Doors' },
  { key: 'windowCount', label: 'Windows' },
] as const;

export function MeasurementFields({
  region,
  drafts,
  brief,
  format,
}: FormProps & { region: Region }): ReactElement {
  const measurement = region.measurement ?? BLANK_MEASUREMENT;
  const netArea = computeNetArea(measurement, brief);
  const { symbol } = UNITS[format.unitSystem].length;
  return (
    <View style={styles.group}>
      <Text variant="label">
        {region.name}
        <Text variant="caption" color="secondaryText">
          {netArea === null && '  ·  Add its size for a quantity'}
          {netArea !== null && netArea > 0 && `  ·  ${formatQuantity(netArea, 'area', format)} to paint`}
        </Text>
      </Text>
      <FieldRow>
        {LENGTH_FIELDS.map(({ key, label }) => (
          <DraftField
            key={key}
            drafts={drafts}
            fieldId={`${region.id}/${key}`}
            label={`${label} (${symbol})`}
            aria-label={`${label} (${symbol}), ${region.name}`}
            keyboardType={format.unitSystem === 'us' ? 'numbers-and-punctuation' : 'decimal-pad'}
            storedText={measurement[key] ? formatLength(measurement[key], format) : ''}
            createRecipe={(text) =>
              updateMeasurement(region.id, { [key]: text ? parseLength(text, format) : 0 })
            }
            style={styles.field}
          />
        ))}
      </FieldRow>
      <FieldRow>
        {COUNT_FIELDS.map(({ key, label }) => (
          <DraftField
            key={key}
            drafts={drafts}
            fieldId={`${region.id}/${key}`}
            label={label}
            aria-label={`${label}, ${region.name}`}
            keyboardType="number-pad"
            placeholder="0"
            storedText={String(measurement[key] || '')}
            createRecipe={(text) =>
              updateMeasurement(region.id, { [key]: text ? parseOpeningCount(text) : 0 })
            }
            style={styles.field}
          />
        ))}
      </FieldRow>
      {netArea !== null && netArea <= 0 && (
        <ErrorText message="The doors and windows cover the whole area, so it isn’t counted. Check these numbers." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, paddingTop: SPACING.xs },
  field: { flex: 1 },
});
