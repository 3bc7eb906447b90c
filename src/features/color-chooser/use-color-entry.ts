import { useState } from 'react';

import { convertHexToRgb, parseHexColor, parseRgbColor } from '../../core/color/hex';
import { createPaintColor, isSamePaint, type PaintIdentity } from '../../core/color/paint-color';
import type { PaintColor } from '../../core/color/types';

interface EntryDraft {
  /** The draft is reset when the chosen color differs from this one. */
  readonly baseColor: PaintColor | null;
  /** At most one of `hexText` and `channelTexts` is set: the one that was edited last. */
  readonly hexText?: string;
  readonly channelTexts?: readonly string[];
  readonly typedIdentity?: PaintIdentity;
  readonly error?: string;
}

export interface ColorEntry {
  readonly hexText: string;
  readonly channelTexts: readonly string[];
  readonly identity: PaintIdentity;
  /** A typed identity follows a change of the hex value. One that came with a swatch does not. */
  readonly typedIdentity?: PaintIdentity;
  readonly hexError?: string;
  readonly channelError?: string;
  setHexText(hexText: string): void;
  setChannelTexts(channelTexts: readonly string[]): void;
  setIdentity(identity: PaintIdentity): void;
  /** Applies the typed text and returns the resulting color, or shows the reason and returns null. */
  commitColor(): PaintColor | null;
  /** As `commitColor`, but empty fields are no error. */
  commitTypedText(): void;
}

/** The text of the hex, RGB, brand, name and code fields. */
export function useColorEntry(
  color: PaintColor | null,
  onChange: (color: PaintColor) => void,
  initialIdentity?: PaintIdentity,
): ColorEntry {
  const [draft, setDraft] = useState<EntryDraft>({ baseColor: color, typedIdentity: initialIdentity });
  const { typedIdentity } = draft;
  if (!isSamePaint(draft.baseColor, color)) {
    const hasTypedIdentity =
      color && typedIdentity && isSamePaint(color, createPaintColor(color.hex, typedIdentity));
    setDraft({ baseColor: color, typedIdentity: hasTypedIdentity ? typedIdentity : undefined });
  }

  const hexText = draft.hexText ?? color?.hex ?? '';
  const result = draft.channelTexts ? parseRgbColor(draft.channelTexts) : parseHexColor(hexText);
  const identity = typedIdentity ?? (result.isValid && result.hex === color?.hex ? color : {});

  function commitColor(): PaintColor | null {
    if (!result.isValid) {
      setDraft({ ...draft, error: result.reason });
      return null;
    }
    const newColor = createPaintColor(result.hex, identity);
    setDraft({ baseColor: newColor, typedIdentity });
    if (draft.hexText !== undefined || !isSamePaint(newColor, color)) onChange(newColor);
    return newColor;
  }

  return {
    hexText,
    channelTexts: draft.channelTexts ?? (color ? convertHexToRgb(color.hex).map(String) : ['', '', '']),
    identity,
    typedIdentity,
    hexError: draft.channelTexts ? undefined : draft.error,
    channelError: draft.channelTexts && draft.error,
    setHexText: (text) => setDraft({ baseColor: color, typedIdentity, hexText: text }),
    setChannelTexts: (channelTexts) => setDraft({ baseColor: color, typedIdentity, channelTexts }),
    setIdentity: (newIdentity) => setDraft({ ...draft, typedIdentity: newIdentity }),
    commitColor,
    commitTypedText: () => {
      if ((draft.channelTexts ?? [hexText]).every(Boolean)) commitColor();
    },
  };
}
