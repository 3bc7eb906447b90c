import { ImageFormat } from '@shopify/react-native-skia';
import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { RADIUS, useThemeColors } from '../../components/theme';
import type { DesignContent, FinishVariant, Region } from '../../core/design/types';
import { getVariantRegions } from '../../core/design/variants';
import { useDesignImage } from '../editor/canvas/use-design-image';
import { useSession } from '../editor/session/session-context';

/** Pixels. */
const THUMBNAIL_EDGE = 400;
const THUMBNAIL_QUALITY = 85;

/** Keeps the identity of an unchanged list, so that trying a color redraws no thumbnail. */
function useStableRegions(regions: readonly Region[]): readonly Region[] {
  const [stableRegions, setStableRegions] = useState(regions);
  const isUnchanged =
    regions.length === stableRegions.length &&
    regions.every((region, index) => shallow(region, stableRegions[index]));
  if (!isUnchanged) setStableRegions(regions);
  return stableRegions;
}

/** An image view rather than a Canvas, because each Canvas holds a GPU surface. */
export function VariantThumbnail({
  content,
  variant,
}: {
  content: DesignContent;
  variant: FinishVariant;
}): ReactElement {
  const colors = useThemeColors();
  const { loader } = useSession();
  const regions = useStableRegions(getVariantRegions(content.regions, variant));
  const { resource: image } = useDesignImage(loader, { ...content, regions }, 'photographed', THUMBNAIL_EDGE);
  const uri = useMemo(
    () => image && `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, THUMBNAIL_QUALITY)}`,
    [image],
  );
  return (
    <Image
      alt=""
      accessibilityLabel=""
      source={uri}
      cachePolicy="none"
      contentFit="contain"
      style={[styles.thumbnail, { backgroundColor: colors.fill }]}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { flex: 1, borderRadius: RADIUS.picture } });
