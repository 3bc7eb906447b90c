import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/button';
import { ReorderHandle, ReorderList } from '../../../components/reorder-list';
import { Text } from '../../../components/text';
import { SPACING, useThemeColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { moveRegion, updateRegions } from '../../../core/design/regions';
import type { Region } from '../../../core/design/types';
import { useEditor, useEditorState } from '../editor-context';
import { FinishChip, useFinishName } from './finish-chip';
import { RegionMenu } from './region-menu';

function RegionRow({ region, onOpenMenu }: { region: Region; onOpenMenu: () => void }): ReactElement {
  const { id, name, visible, finish } = region;
  const colors = useThemeColors();
  const editor = useEditor();
  const finishName = useFinishName(finish);
  const selectedIds = useEditorState((state) => state.selectedRegionIds);
  const isSelected = selectedIds.includes(id);
  return (
    <View
      style={[
        styles.row,
        { borderTopColor: colors.hairline, backgroundColor: isSelected ? colors.fill : colors.background },
      ]}
    >
      <IconButton
        role="checkbox"
        aria-checked={isSelected}
        label={`Include ${name} in the selection`}
        icon={isSelected ? SquareCheck : Square}
        onPress={() =>
          editor.selectRegions(
            isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
          )
        }
      />
      <Touchable
        aria-label={`${name}, finish: ${finishName}`}
        onPress={() => editor.selectRegions([id])}
        style={styles.summary}
      >
        <FinishChip finish={finish} />
        <View style={styles.fill}>
          <Text color={visible ? 'text' : 'secondaryText'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {finishName}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`${visible ? 'Hide' : 'Show'} ${name}`}
        icon={visible ? Eye : EyeOff}
        onPress={() => editor.updateContent(updateRegions([id], (draft) => (draft.visible = !visible)))}
      />
      <IconButton label={`More actions for ${name}`} icon={Ellipsis} onPress={onOpenMenu} />
      <ReorderHandle label={`Drag ${name}`} />
    </View>
  );
}

export function RegionList(): ReactElement {
  const regions = useEditorState(({ history }) => history.present.regions);
  const editor = useEditor();
  const [menuRegionId, setMenuRegionId] = useState<string | null>(null);
  const menuRegion = regions.find(({ id }) => id === menuRegionId);
  return (
    <View style={styles.fill}>
      {regions.length === 0 && (
        <Text color="secondaryText" style={styles.hint}>
          No regions yet. Mark a wall on the photo to make one.
        </Text>
      )}
      <ReorderList
        data={[...regions]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RegionRow region={item} onOpenMenu={() => setMenuRegionId(item.id)} />}
        onReorder={({ from, to }) => editor.updateContent(moveRegion(from, to))}
      />
      {menuRegion && <RegionMenu region={menuRegion} onClose={() => setMenuRegionId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  fill: { flex: 1 },
});
