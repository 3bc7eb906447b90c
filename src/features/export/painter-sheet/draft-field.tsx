import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';

import { TextField } from '../../../components/text-field';
import type { ContentRecipe } from '../../../core/design/regions';
import type { PainterBrief } from '../../../core/design/types';
import type { UnitFormat } from '../../../core/handover/units';
import type { FieldDrafts } from './field-drafts';

/** What each part of the form receives. */
export interface FormProps {
  drafts: FieldDrafts;
  brief: PainterBrief;
  format: UnitFormat;
}

type DraftFieldProps = Omit<ComponentProps<typeof TextField>, 'value' | 'error'> & {
  drafts: FieldDrafts;
  fieldId: string;
  storedText: string;
  /** Receives trimmed text. */
  createRecipe: (text: string) => ContentRecipe;
};

/** A field of the design, committed when it loses focus. */
export function DraftField({
  drafts,
  fieldId,
  storedText,
  createRecipe,
  ...props
}: DraftFieldProps): ReactElement {
  const draft = useStore(drafts.state, (draftById) => draftById.get(fieldId));
  const label = props['aria-label'] ?? props.label;
  return (
    <TextField
      autoComplete="off"
      autoCorrect={Boolean(props.multiline)}
      returnKeyType={props.multiline ? 'default' : 'done'}
      value={draft?.text ?? storedText}
      error={draft?.error}
      onChangeText={(text) => drafts.setDraft(fieldId, { label, text, createRecipe })}
      onBlur={() => drafts.commitDraft(fieldId)}
      {...props}
    />
  );
}
