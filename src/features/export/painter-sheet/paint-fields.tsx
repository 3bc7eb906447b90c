import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../../components/chip-row';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { MAX_PAINT_LABEL_LENGTH } from '../../../core/color/paint-color';
import type { PaintColor } from '../../../core/color/types';
import type { Region, Sheen } from '../../../core/design/types';
import { formatCount } from '../../../core/format-count';
import { updatePaintIdentity, updateSpecification } from '../../../core/handover/brief-edits';
import { getSpecification } from '../../../core/handover/finish-schedule';
import { SHEEN_LABELS } from '../../../core/handover/sheet-pages';
import { useEditor } from '../../editor/editor-context';
import { DraftField, type FormProps } from './draft-field';
import { MeasurementFields } from './measurement-fields';

const IDENTITY_FIELDS = [
  { key: 'brand', label: 'Brand', flex: 3, autoCapitalize: 'words' },
  { key: 'name', label: 'Color name', flex: 4, autoCapitalize: 'words' },
  { key: 'code', label: 'Code', flex: 3, autoCapitalize: 'characters' },
] as const;
const SHEEN_OPTIONS = Object.entries(SHEEN_LABELS).map(([value, label]) => ({
  value: value as Sheen | null,
  label,
}));
const COAT_OPTIONS = [1, 2, 3, 4].map((count) => ({
  value: String(count),
  label: formatCount(count, 'coat'),
}));

interface PaintFieldsProps extends FormProps {
  color: PaintColor;
  regions: readonly Region[];
}

export function PaintFields({ color, regions, ...formProps }: PaintFieldsProps): ReactElement {
  const editor = useEditor();
  const { sheen, coatCount } = getSpecification(formProps.brief, color.hex);
  const regionId = regions[0].id;
  return (
    <>
      <View style={styles.row}>
        {IDENTITY_FIELDS.map(({ key, flex, ...fieldProps }) => (
          <DraftField
            key={key}
            {...fieldProps}
            drafts={formProps.drafts}
            fieldId={`${regionId}/${key}`}
            maxLength={MAX_PAINT_LABEL_LENGTH}
            storedText={color[key] ?? ''}
            createRecipe={(text) => updatePaintIdentity(regionId, { [key]: text })}
            style={{ flex }}
          />
        ))}
      </View>
      <View>
        <Text aria-hidden variant="caption" color="secondaryText">
          Sheen and coats
        </Text>
        <ChipRow
          label="Sheen"
          options={SHEEN_OPTIONS}
          value={sheen}
          onChange={(value) =>
            editor.updateContent(updateSpecification(color.hex, { sheen: value === sheen ? null : value }))
          }
        />
        <ChipRow
          label="Coats"
          options={COAT_OPTIONS}
          value={String(coatCount)}
          onChange={(value) =>
            editor.updateContent(updateSpecification(color.hex, { coatCount: Number(value) }))
          }
        />
      </View>
      {regions.map((region) => (
        <MeasurementFields key={region.id} region={region} {...formProps} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm } });
