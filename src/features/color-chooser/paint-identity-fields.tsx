import type { ReactElement } from 'react';

import { FieldRow, TextField } from '../../components/text-field';
import { MAX_PAINT_LABEL_LENGTH, type PaintIdentity } from '../../core/color/paint-color';

export const PAINT_IDENTITY_FIELDS = [
  { key: 'brand', label: 'Brand', flex: 3, autoCapitalize: 'words' },
  { key: 'name', label: 'Color name', flex: 4, autoCapitalize: 'words' },
  { key: 'code', label: 'Code', flex: 3, autoCapitalize: 'characters' },
] as const;

interface PaintIdentityFieldsProps {
  identity: PaintIdentity;
  /** Receives the text as typed. `createPaintColor` trims it. */
  onChange: (identity: PaintIdentity) => void;
  /** Called when a field loses focus, which Enter also causes. */
  onCommit?: () => void;
}

export function PaintIdentityFields({
  identity,
  onChange,
  onCommit,
}: PaintIdentityFieldsProps): ReactElement {
  return (
    <FieldRow>
      {PAINT_IDENTITY_FIELDS.map(({ key, label, flex, autoCapitalize }) => (
        <TextField
          key={key}
          label={label}
          value={identity[key] ?? ''}
          placeholder="Optional"
          maxLength={MAX_PAINT_LABEL_LENGTH}
          autoCapitalize={autoCapitalize}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          onChangeText={(text) => onChange({ ...identity, [key]: text })}
          onBlur={() => onCommit?.()}
          style={{ flex }}
        />
      ))}
    </FieldRow>
  );
}
