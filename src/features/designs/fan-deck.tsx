import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useThemeColors } from '../../components/theme';
import { FAN_DECK_SHADES } from './fan-deck-shades';

const DEGREES_BETWEEN_STRIPS = 21;

/** An illustration: paint chips fanned out. */
export function FanDeck(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={styles.deck}>
      {FAN_DECK_SHADES.map((shades, index) => {
        const angle = (index - (FAN_DECK_SHADES.length - 1) / 2) * DEGREES_BETWEEN_STRIPS;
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
  deck: { width: 46, height: 176 },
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
