import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { SPACING } from '../../components/theme';
import type { PaintColor } from '../../core/color/types';
import type { CaptureSource, ColorDestination } from './use-color-destination';

interface DestinationButtonsProps {
  colors: PaintColor[];
  source: CaptureSource;
  destination: ColorDestination;
  onAdded: () => void;
}

export function DestinationButtons({ destination, ...request }: DestinationButtonsProps): ReactElement {
  const { applyToRegion } = destination;
  const { colors } = request;
  return (
    <View style={styles.row}>
      <Button
        label="Add to palette"
        variant={applyToRegion ? 'secondary' : 'primary'}
        disabled={colors.length === 0}
        onPress={() => destination.addToPalette(request)}
        style={styles.button}
      />
      {applyToRegion && (
        <Button
          label="Apply to region"
          variant="primary"
          disabled={colors.length !== 1}
          onPress={() => applyToRegion(colors[0])}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
