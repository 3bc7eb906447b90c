import { Canvas, Fill, ImageShader, type SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Progress } from '../../components/progress';
import { MIPMAP_SAMPLING } from '../../components/scaled-image';
import { Text } from '../../components/text';
import { SPACING, useThemeColors } from '../../components/theme';
import { useLayoutSize } from '../../components/use-layout-size';
import { useSkiaResource } from '../../components/use-skia-resource';

interface TiledPreviewProps {
  /** Memoized. Returns a non-texture image, which the preview disposes. */
  loadTile: () => Promise<SkImage>;
  /** Returns the number of tiles across the preview. `tileWidth` is in pixels. */
  getColumnCount: (tileWidth: number) => number;
  style: StyleProp<ViewStyle>;
}

export function TiledPreview({ loadTile, getColumnCount, style }: TiledPreviewProps): ReactElement {
  const colors = useThemeColors();
  const [size, handleLayout] = useLayoutSize();
  const { resource: tile, error, isStale } = useSkiaResource(loadTile);
  return (
    <View onLayout={handleLayout} style={[styles.frame, { backgroundColor: colors.canvas }, style]}>
      {error ? (
        <Text role="alert" style={styles.message}>
          Can’t show this texture.
        </Text>
      ) : (
        <View
          accessible
          role="img"
          aria-label="Tiled preview"
          aria-busy={isStale}
          style={StyleSheet.absoluteFill}
        >
          {tile && size && (
            <Canvas colorSpace="srgb" style={styles.canvas}>
              <Fill>
                <ImageShader
                  image={tile}
                  tx="repeat"
                  ty="repeat"
                  sampling={MIPMAP_SAMPLING}
                  transform={[{ scale: size.width / getColumnCount(tile.width()) / tile.width() }]}
                />
              </Fill>
            </Canvas>
          )}
        </View>
      )}
      {isStale && <Progress label="Preparing preview" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  canvas: { flex: 1 },
  message: { padding: SPACING.page, textAlign: 'center' },
});
