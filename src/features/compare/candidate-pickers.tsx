import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/chip';
import { ChipRow } from '../../components/chip-row';
import { showNotice } from '../../components/notices';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { type Candidate, replacePairId, toggleSelectedId } from '../../core/handover/comparison';

interface PickerProps {
  candidates: readonly Candidate[];
  selectedIds: readonly string[];
  onChange: (selectedIds: readonly string[]) => void;
}

export function GridPicker({ candidates, selectedIds, onChange }: PickerProps): ReactElement {
  function toggleCandidate(id: string): void {
    const toggledIds = toggleSelectedId(selectedIds, id);
    if (toggledIds === selectedIds) showNotice('A comparison needs two pictures. Add another one first.');
    else onChange(toggledIds);
  }

  return (
    <View role="group" aria-label="Options to show" style={styles.chips}>
      {candidates.map(({ id, name }) => (
        <View key={id} style={styles.chip}>
          <Chip
            role="checkbox"
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleCandidate(id)}
          />
        </View>
      ))}
    </View>
  );
}

export function PairPicker({ candidates, selectedIds, onChange }: PickerProps): ReactElement {
  const options = candidates.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <View>
      {['Left', 'Right'].map((label, sideIndex) => (
        <View key={label} style={styles.side}>
          <Text aria-hidden variant="caption" color="secondaryText" style={styles.sideLabel}>
            {label}
          </Text>
          <View style={styles.sideChips}>
            <ChipRow
              label={label}
              options={options}
              value={selectedIds[sideIndex]}
              onChange={(id) => onChange(replacePairId(selectedIds, sideIndex, id))}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  chip: { maxWidth: '100%' },
  side: { flexDirection: 'row', alignItems: 'center' },
  sideLabel: { minWidth: 48 },
  sideChips: { flex: 1, paddingLeft: SPACING.page },
});
