import { randomUUID } from 'expo-crypto';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic, playSuccessHaptic } from '../../components/haptics';
import { Icon } from '../../components/icon';
import { showNotice } from '../../components/notices';
import { SELECTION_RING_INSET, SelectionRing } from '../../components/selection-ring';
import { Text } from '../../components/text';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING, useThemeColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { useWindowLayout } from '../../components/use-window-layout';
import type { DesignContent, FinishVariant } from '../../core/design/types';
import {
  applyVariant,
  explainSaveRefusal,
  isVariantApplied,
  saveVariant,
  suggestVariantName,
} from '../../core/design/variants';
import { useEditor } from '../editor/editor-context';
import { useTextureNames } from '../textures/use-textures';
import { VariantMenu } from './variant-menu';
import { VariantThumbnail } from './variant-thumbnail';

/** Three fill the side panel. */
const TILE_WIDTH = 115;
const PICTURE_HEIGHT = 88;
const MENU_ICON_SIZE = 16;

/** Saves the current finishes in one tap, under a name taken from them. */
export function SaveVariantTile({ content }: { content: DesignContent }): ReactElement {
  const colors = useThemeColors();
  const editor = useEditor();
  const getTextureName = useTextureNames();
  const { hasSidePanel } = useWindowLayout();
  const canSave = explainSaveRefusal(content) === null;

  function handlePress(): void {
    const latestContent = editor.getContent();
    const refusal = explainSaveRefusal(latestContent);
    if (refusal) return showNotice(refusal);
    editor.updateContent(saveVariant(randomUUID(), suggestVariantName(latestContent, getTextureName)));
    return playSuccessHaptic();
  }

  const foreground = canSave ? 'onAccent' : 'secondaryText';
  return (
    <Touchable
      aria-label="Save as option"
      onPress={handlePress}
      style={[
        styles.saveTile,
        hasSidePanel && styles.gridSaveTile,
        { backgroundColor: canSave ? colors.accent : colors.fill },
      ]}
    >
      <Icon icon={Plus} color={foreground} />
      <Text
        variant="caption"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.centered}
      >
        Save as option
      </Text>
    </Touchable>
  );
}

export function VariantTile({
  content,
  variant,
}: {
  content: DesignContent;
  variant: FinishVariant;
}): ReactElement {
  const editor = useEditor();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isApplied = isVariantApplied(content.regions, variant);
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={`Apply ${variant.name}${isApplied ? ', applied' : ''}`}
        onPress={() => {
          playSelectionHaptic();
          editor.updateContent(applyVariant(variant.id));
        }}
        onLongPress={() => setIsMenuOpen(true)}
      >
        <SelectionRing isSelected={isApplied} style={styles.ring}>
          <VariantThumbnail content={content} variant={variant} />
        </SelectionRing>
        <Text
          variant="caption"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.name}
        >
          {variant.name}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`More actions for ${variant.name}`}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      >
        <Icon icon={Ellipsis} size={MENU_ICON_SIZE} />
      </Touchable>
      {isMenuOpen && <VariantMenu variant={variant} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  saveTile: {
    width: 72,
    height: PICTURE_HEIGHT - 2 * SELECTION_RING_INSET,
    margin: SELECTION_RING_INSET,
    padding: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  gridSaveTile: { width: TILE_WIDTH - 2 * SELECTION_RING_INSET },
  centered: { textAlign: 'center' },
  tile: { width: TILE_WIDTH, minHeight: PICTURE_HEIGHT + MIN_TARGET_SIZE },
  ring: { height: PICTURE_HEIGHT },
  name: {
    margin: SPACING.xs,
    marginRight: MENU_ICON_SIZE + SPACING.sm,
  },
  menuButton: {
    position: 'absolute',
    top: PICTURE_HEIGHT,
    right: 0,
    padding: SPACING.xs,
    alignItems: 'flex-end',
  },
});
