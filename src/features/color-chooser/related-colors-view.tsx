import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { listLightnessSteps, suggestAccentColors, suggestTrimColors } from '../../core/color/related-colors';
import type { PaintColor } from '../../core/color/types';
import { NearestPaintMatches } from '../catalogs/nearest-paint-matches';
import { ChooserSection, SwatchSection } from './swatch-section';

const SECTIONS = [
  { title: 'Lighter and darker', listColors: listLightnessSteps },
  { title: 'Accents', listColors: suggestAccentColors },
  { title: 'Trim and ceiling', listColors: suggestTrimColors },
];

interface RelatedColorsViewProps {
  color: PaintColor | null;
  onChange: (color: PaintColor) => void;
}

export function RelatedColorsView({ color, onChange }: RelatedColorsViewProps): ReactElement {
  // Choosing a suggestion keeps the base color, so the suggestions stay in place while the user compares them.
  const [choice, setChoice] = useState<{ baseColor: PaintColor; hex: string } | null>(null);
  if (!color) {
    return (
      <Text color="secondaryText" style={styles.hint}>
        Choose a color first to see lighter and darker shades, and what goes with it.
      </Text>
    );
  }
  const baseColor = choice?.hex === color.hex ? choice.baseColor : color;

  function selectColor(selectedColor: PaintColor): void {
    setChoice({ baseColor, hex: selectedColor.hex });
    onChange(selectedColor);
  }

  return (
    <View>
      {SECTIONS.map(({ title, listColors }) => (
        <SwatchSection
          key={title}
          title={title}
          colors={listColors(baseColor.hex).map((hex) => (hex === baseColor.hex ? baseColor : { hex }))}
          selectedHex={color.hex}
          onSelect={selectColor}
        />
      ))}
      <ChooserSection title="Nearest catalog colors">
        <NearestPaintMatches hex={baseColor.hex} count={4} onSelect={selectColor} />
      </ChooserSection>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: SPACING.md } });
