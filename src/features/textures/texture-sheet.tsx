import { type ReactElement, useCallback } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { RADIUS } from '../../components/theme';
import { decodeImage } from '../../rendering/image-codec';
import { TiledPreview } from './tiled-preview';
import { useTextureSource } from './use-texture-source';
import type { Texture } from './use-textures';

const PREVIEW_WIDTH_METERS = 2.5;

/** Shows `texture` as it repeats over a wall. */
export function TextureSheet({ texture, onClose }: { texture: Texture; onClose: () => void }): ReactElement {
  const { readTexture } = useTextureSource();
  const { height } = useWindowDimensions();
  const loadTile = useCallback(async () => {
    const tile = await readTexture(texture.id);
    if (!tile) throw new Error(`Texture ${texture.id} has no image file`);
    return decodeImage(tile.bytes);
  }, [readTexture, texture.id]);

  return (
    <Sheet title={texture.name} onClose={onClose}>
      <TiledPreview
        loadTile={loadTile}
        getColumnCount={() => PREVIEW_WIDTH_METERS / texture.widthMeters}
        style={[styles.preview, { height: height / 2 }]}
      />
      <Text variant="caption" color="secondaryText">
        About 2.5 m (8 ft) of wall. To try it, open a design, tap a wall, then Textures.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: RADIUS.picture } });
