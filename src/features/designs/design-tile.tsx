import { Image } from 'expo-image';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/button';
import { Text } from '../../components/text';
import { RADIUS, SPACING, useThemeColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import type { DesignSummary } from '../../core/library/types';
import { useFileUri } from '../../storage/use-file-uri';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { year: 'numeric', month: 'short', day: 'numeric' });

interface DesignTileProps {
  design: DesignSummary;
  width: number;
  onOpen: (designId: string) => void;
  onOpenMenu: (design: DesignSummary) => void;
}

/** Memoized, because Home stays mounted under the editor and a save changes only one tile. */
export const DesignTile = memo(function DesignTile({
  design,
  width,
  onOpen,
  onOpenMenu,
}: DesignTileProps): ReactElement {
  const { id, name, updatedAt, thumbnailPath } = design;
  const openMenu = (): void => onOpenMenu(design);
  const colors = useThemeColors();
  const thumbnailUri = useFileUri(thumbnailPath);
  const date = DATE_FORMAT.format(new Date(updatedAt));
  return (
    <View style={{ width }}>
      <Touchable aria-label={`${name}, edited ${date}`} onPress={() => onOpen(id)} onLongPress={openMenu}>
        <Image
          alt=""
          accessibilityLabel=""
          source={thumbnailUri}
          cachePolicy="memory"
          style={[styles.thumbnail, { backgroundColor: colors.fill }]}
        />
        <View style={styles.caption}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {date}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`More actions for ${name}`}
        icon={Ellipsis}
        onPress={openMenu}
        style={[styles.menuButton, { top: width }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 1, borderRadius: RADIUS.picture },
  caption: { paddingTop: SPACING.sm + 2, paddingRight: SPACING.xl },
  menuButton: { position: 'absolute', right: -SPACING.sm },
});
