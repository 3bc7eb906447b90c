import { useState } from 'react';

import { convertHexToRgb, parseHexColor, parseRgbColor } from '../../core/color/hex';
import { createPaintColor, isSamePaint, type PaintIdentity } from '../../core/color/paint-color';
import type { PaintColor } from '../../core/color/types';

interface EntryDraft {
  /** The draft is discarded when the chosen color differs from this one. */
  readonly baseColor: PaintColor | null;
  /** At most one of `hexText` and `channelTexts` is set: the one that was edited last. */
  readonly hexText?: string;
  readonly channelTexts?: readonly string[];
  readonly identity?: PaintIdentity;
  readonly error?: string;
}

export interface ColorEntry {
  readonly hexText: string;
  readonly identity: PaintIdentity;
  readonly channelTexts: readonly string[];
  readonly hasTypedIdentity: boolean;
  readonly hexError?: string;
  readonly channelError?: string;
  setHexText(hexText: string): void;
  setChannelTexts(channelTexts: readonly string[]): void;
  setIdentity(identity: PaintIdentity): void;
  /** Applies the typed text and returns the resulting color, or shows the reason and returns null. */
  commitColor(): PaintColor | null;
}

/** The text of the hex, RGB, brand, name and code fields. A new hex keeps a typed identity and drops an inherited one. */
export function useColorEntry(color: PaintColor | null, onChange: (color: PaintColor) => void): ColorEntry {
  const [draft, setDraft] = useState<EntryDraft>({ baseColor: color });
  if (!isSamePaint(draft.baseColor, color)) setDraft({ baseColor: color });

  const hexText = draft.hexText ?? color?.hex ?? '';
  const result = draft.channelTexts ? parseRgbColor(draft.channelTexts) : parseHexColor(hexText);
  const identity = draft.identity ?? (result.isValid && result.hex === color?.hex ? color : {});

  function commitColor(): PaintColor | null {
    if (!result.isValid) {
      setDraft({ ...draft, error: result.reason });
      return null;
    }
    const newColor = createPaintColor(result.hex, identity);
    setDraft({ baseColor: newColor, identity: draft.identity });
    if (draft.hexText !== undefined || !isSamePaint(newColor, color)) onChange(newColor);
    return newColor;
  }

  return {
    hexText,
    identity,
    channelTexts: draft.channelTexts ?? (color ? convertHexToRgb(color.hex).map(String) : ['', '', '']),
    hasTypedIdentity: draft.identity !== undefined,
    hexError: draft.channelTexts ? undefined : draft.error,
    channelError: draft.channelTexts && draft.error,
    setHexText: (text) => setDraft({ baseColor: color, identity: draft.identity, hexText: text }),
    setChannelTexts: (channelTexts) => setDraft({ baseColor: color, identity: draft.identity, channelTexts }),
    setIdentity: (newIdentity) => setDraft({ ...draft, identity: newIdentity }),
    commitColor,
  };
}
