import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useThemeColors } from '../../components/theme';

const STRIPS = [
  ['#2F3E55', '#5D7290', '#A5B6C8'],
  ['#4F6350', '#85977D', '#C3CDB9'],
  ['#B68A3C', '#D5B472', '#EDDDB6'],
  ['#A3573C', '#C98A6C', '#E7C5B1'],
  ['#6E2B34', '#A5666A', '#DAB3B1'],
];
const DEGREES_BETWEEN_STRIPS = 21;

/** An illustration: paint chips fanned out. */
export function FanDeck(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={styles.deck}>
      {STRIPS.map((shades, index) => {
        const angle = (index - (STRIPS.length - 1) / 2) * DEGREES_BETWEEN_STRIPS;
        return (
          <View
            key={angle}
            style={[
              styles.strip,
              {
                backgroundColor: colors.surface,
                borderColor: colors.hairline,
                transform: [{ rotate: `${angle}deg` }],
              },
            ]}
          >
            {shades.map((shade) => (
              <View key={shade} style={[styles.chip, { backgroundColor: shade }]} />
            ))}
            <View style={[styles.rivet, { backgroundColor: colors.outline }]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { width: 46, height: 164 },
  strip: {
    position: 'absolute',
    width: 46,
    height: 148,
    gap: 3,
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    transformOrigin: '23px 130px',
  },
  chip: { height: 32, borderRadius: RADIUS.picture },
  rivet: { position: 'absolute', left: 19, top: 126, width: 6, height: 6, borderRadius: 3 },
});
