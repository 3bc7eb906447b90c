import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { FixedBar } from './fixed-bar';
import { SPACING } from './theme';

const BUTTON_HEIGHT = 52;
/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SPACING.page;

/** Adds an item to the list that it floats over. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <FixedBar style={styles.position}>
      <Button label={label} icon={Plus} variant="primary" onPress={onPress} style={styles.button} />
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', right: SPACING.page, bottom: SPACING.page },
  button: { minHeight: BUTTON_HEIGHT, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)' },
});
