import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Progress } from '../../components/progress';
import { Screen } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import { SPACING } from '../../components/theme';
import { BUNDLED_TEMPLATES } from './bundled-templates';
import { TemplateTile } from './template-tile';
import type { TemplateKind } from './types';
import { useOpenTemplate } from './use-open-template';

const MIN_TILE_WIDTH = 260;
const KIND_FILTERS: readonly { value: TemplateKind | null; label: string }[] = [
  { value: null, label: 'All' },
  { value: 'interior', label: 'Interior' },
  { value: 'exterior', label: 'Exterior' },
];

export function TemplatesScreen(): ReactElement {
  const [kind, setKind] = useState<TemplateKind | null>(null);
  const openAction = useOpenTemplate();
  const templates = BUNDLED_TEMPLATES.filter((template) => kind === null || template.kind === kind);

  const insets = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SPACING.page;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_TILE_WIDTH));
  const tileWidth = Math.floor((gridWidth - (columnCount - 1) * SPACING.lg) / columnCount);

  return (
    <Screen title="Templates">
      <SegmentedControl
        label="Kind of template"
        options={KIND_FILTERS}
        value={kind}
        onChange={setKind}
        style={styles.filter}
      />
      <ScrollView key={kind} showsVerticalScrollIndicator={false} contentContainerStyle={styles.grid}>
        {templates.map((template) => (
          <TemplateTile
            key={template.id}
            template={template}
            width={tileWidth}
            onPress={() => openAction.run(template)}
          />
        ))}
      </ScrollView>
      {openAction.isRunning && <Progress label="Opening template" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.page },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xl,
    padding: SPACING.page,
  },
});
