import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { RADIUS, useThemeColors } from '../../components/theme';
import { useFileUri } from '../../storage/use-file-uri';
import { isUserTexture, useTexture } from './use-textures';

/** A thumbnail shows at most this much wall, so that single bricks and boards stay recognizable. */
const DEFAULT_VISIBLE_METERS = 0.7;

interface TextureThumbnailProps {
  textureId: string;
  /** The width. */
  size: DimensionValue;
  aspectRatio?: number;
  visibleMeters?: number;
}

/** The center of a texture's tile. Decorative: the caller supplies the accessible name. */
export function TextureThumbnail({
  textureId,
  size,
  aspectRatio = 1,
  visibleMeters = DEFAULT_VISIBLE_METERS,
}: TextureThumbnailProps): ReactElement {
  const colors = useThemeColors();
  const texture = useTexture(textureId);
  const fileUri = useFileUri(texture && isUserTexture(texture) ? texture.imagePath : null);
  const imageSize = `${100 * Math.max(1, (texture?.widthMeters ?? 0) / visibleMeters)}%` as const;
  return (
    <View aria-hidden style={[styles.frame, { width: size, aspectRatio, backgroundColor: colors.fill }]}>
      <Image
        alt=""
        source={texture && !isUserTexture(texture) ? texture.asset : fileUri}
        // A disk cache would keep a copy of a user's texture after its deletion.
        cachePolicy="memory"
        style={[styles.image, { width: imageSize, height: imageSize }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.picture },
  image: { position: 'absolute' },
});
