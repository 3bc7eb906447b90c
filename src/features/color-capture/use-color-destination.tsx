import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';

import { navigateBack } from '../../components/screen';
import { useAsyncAction } from '../../components/use-async-action';
import type { PaintColor } from '../../core/color/types';
import { useEditor, useEditorState } from '../editor/editor-context';
import { PaletteDestinationSheet } from '../palettes/palette-destination-sheet';
import { useAddToPalette } from '../palettes/use-add-to-palette';

export type CaptureSource = 'camera' | 'extracted';

interface PaletteRequest {
  readonly colors: PaintColor[];
  readonly source: CaptureSource;
  readonly onAdded: () => void;
}

export interface ColorDestination {
  addToPalette(request: PaletteRequest): void;
  /** Null unless the editor opened the screen for a selected region. */
  readonly applyToRegion: ((color: PaintColor) => void) | null;
  /** Rendered by the screen. Null unless the user is choosing a palette. */
  readonly paletteSheet: ReactElement | null;
}

/** Sends captured colors where the route parameters `paletteId` and `target` say. */
export function useColorDestination(): ColorDestination {
  const { paletteId, target } = useLocalSearchParams<{ paletteId?: string; target?: string }>();
  const editor = useEditor();
  const hasSelectedRegion = useEditorState((state) => state.selectedRegionIds.length > 0);
  const addColors = useAddToPalette();
  const [pendingRequest, setPendingRequest] = useState<PaletteRequest | null>(null);
  // A second tap during the transition would also close the previous screen.
  const isClosedRef = useRef(false);

  function closeScreen(): void {
    isClosedRef.current = true;
    navigateBack();
  }

  const addAction = useAsyncAction(async (request: PaletteRequest) => {
    if (isClosedRef.current) return;
    if (!paletteId) setPendingRequest(request);
    else if ((await addColors(paletteId, request.colors, request.source)) > 0) closeScreen();
  }, 'Couldn’t save to the palette.');

  function applyToRegion(color: PaintColor): void {
    if (isClosedRef.current) return;
    editor.applyColor(color);
    closeScreen();
  }

  return {
    addToPalette: (request) => void addAction.run(request),
    applyToRegion: target === 'region' && hasSelectedRegion ? applyToRegion : null,
    paletteSheet: pendingRequest && (
      <PaletteDestinationSheet {...pendingRequest} onClose={() => setPendingRequest(null)} />
    ),
  };
}
