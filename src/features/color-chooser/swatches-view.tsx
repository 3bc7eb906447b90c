import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ChipRow } from '../../components/chip-row';
import { createPaintColor } from '../../core/color/paint-color';
import { suggestColorsFromPhoto } from '../../core/color/related-colors';
import type { PaintColor } from '../../core/color/types';
import { WALL_COLORS } from '../../core/color/wall-colors';
import { usePalettes, useRecentColors } from '../../storage/library-context';
import { SwatchSection } from './swatch-section';

interface SwatchesViewProps {
  color: PaintColor | null;
  photoShades?: readonly string[];
  onChange: (color: PaintColor) => void;
}

export function SwatchesView({ color, photoShades, onChange }: SwatchesViewProps): ReactElement {
  const palettes = usePalettes().filter(({ colors }) => colors.length > 0);
  const [paletteId, setPaletteId] = useState<string | null>(null);
  const palette = palettes.find(({ id }) => id === paletteId) ?? palettes.at(0);
  const photoSuggestions = useMemo(
    () => suggestColorsFromPhoto(photoShades ?? []).map((hex) => ({ hex })),
    [photoShades],
  );

  // A tap changes the recent colors. Showing that at once would move the swatches under the user's finger.
  const latestRecentColors = useRecentColors();
  const [lastTap, setLastTap] = useState<{ hex: string; recentColors: readonly PaintColor[] } | null>(null);
  const recentColors = lastTap && lastTap.hex === color?.hex ? lastTap.recentColors : latestRecentColors;

  function selectColor(selectedColor: PaintColor): void {
    setLastTap({ hex: selectedColor.hex, recentColors });
    onChange(createPaintColor(selectedColor.hex, selectedColor));
  }

  const selection = { selectedHex: color?.hex, onSelect: selectColor };
  return (
    <View>
      {palette && (
        <SwatchSection
          title={palettes.length > 1 ? 'Palettes' : palette.name}
          colors={palette.colors}
          {...selection}
        >
          {palettes.length > 1 && (
            <ChipRow
              label="Palette"
              options={palettes.map(({ id, name }) => ({ value: id, label: name }))}
              value={palette.id}
              onChange={setPaletteId}
            />
          )}
        </SwatchSection>
      )}
      <SwatchSection title="Suggested from your photo" colors={photoSuggestions} {...selection} />
      <SwatchSection title="Recent colors" colors={recentColors} {...selection} />
      <SwatchSection title="Wall colors" colors={WALL_COLORS} {...selection} />
    </View>
  );
}
