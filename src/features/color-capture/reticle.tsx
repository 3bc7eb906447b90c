import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const RETICLE_SIZE = 40;

/** White on a dark outline, so that it shows on any color. */
export function Reticle(): ReactElement {
  return (
    <View style={styles.outline}>
      <View style={styles.ring}>
        <View style={styles.dot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    width: RETICLE_SIZE,
    height: RETICLE_SIZE,
    borderRadius: RETICLE_SIZE,
    borderWidth: 1,
    borderColor: 'rgba(0, 0, 0, 0.6)',
  },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RETICLE_SIZE,
    borderWidth: 2,
    borderColor: 'white',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: 'black',
    backgroundColor: 'white',
  },
});
