import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipRow } from '../../../components/chip-row';
import { Text } from '../../../components/text';
import { FieldRow } from '../../../components/text-field';
import { MAX_PAINT_LABEL_LENGTH } from '../../../core/color/paint-color';
import type { PaintColor } from '../../../core/color/types';
import type { Region, Sheen } from '../../../core/design/types';
import { formatCount } from '../../../core/format-count';
import { updatePaintIdentity, updateSpecification } from '../../../core/handover/brief-edits';
import { getSpecification } from '../../../core/handover/finish-schedule';
import { SHEEN_LABELS } from '../../../core/handover/sheet-pages';
import { PAINT_IDENTITY_FIELDS } from '../../color-chooser/paint-identity-fields';
import { useEditor } from '../../editor/editor-context';
import { DraftField, type FormProps } from './draft-field';
import { MeasurementFields } from './measurement-fields';

const SHEEN_OPTIONS = Object.entries(SHEEN_LABELS).map(([value, label]) => ({
  value: value as Sheen | null,
  label,
}));
const COAT_OPTIONS = [1, 2, 3, 4].map((count) => ({ value: count, label: formatCount(count, 'coat') }));

interface PaintFieldsProps extends FormProps {
  color: PaintColor;
  regions: readonly Region[];
}

export function PaintFields({ color, regions, ...formProps }: PaintFieldsProps): ReactElement {
  const editor = useEditor();
  const { sheen, coatCount } = getSpecification(formProps.brief, color);
  const regionId = regions[0].id;
  return (
    <>
      <FieldRow>
        {PAINT_IDENTITY_FIELDS.map(({ key, flex, ...fieldProps }) => (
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
      </FieldRow>
      <View>
        <Text aria-hidden variant="caption" color="secondaryText">
          Sheen and coats
        </Text>
        <ChipRow
          label="Sheen"
          options={SHEEN_OPTIONS}
          value={sheen}
          onChange={(value) =>
            editor.updateContent(updateSpecification(color, { sheen: value === sheen ? null : value }))
          }
        />
        <ChipRow
          label="Coats"
          options={COAT_OPTIONS}
          value={coatCount}
          onChange={(value) => editor.updateContent(updateSpecification(color, { coatCount: value }))}
        />
      </View>
      {regions.map((region) => (
        <MeasurementFields key={region.id} region={region} {...formProps} />
      ))}
    </>
  );
}
