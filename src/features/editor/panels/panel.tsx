import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { FixedBar } from '../../../components/fixed-bar';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';

export interface PanelProps {
  onClose: () => void;
}

/** The frame of a panel that replaces the tools. `heading` is a title or a row of tabs. */
export function Panel({
  heading,
  onClose,
  children,
}: PanelProps & { heading: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View style={styles.fill}>
      <FixedBar style={styles.header}>
        <View style={styles.fill}>
          {typeof heading === 'string' ? (
            <Text role="heading" variant="heading" numberOfLines={1}>
              {heading}
            </Text>
          ) : (
            heading
          )}
        </View>
        <Button variant="plain" label="Done" onPress={onClose} />
      </FixedBar>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.page, paddingRight: SPACING.xs },
});
