import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { SPACING, useThemeColors } from '../../components/theme';
import { type PhotoCrop, rotateSize } from '../../core/capture/crop';
import { dragCrop } from '../../core/capture/crop-drag';
import type { Point, Size } from '../../core/geometry/types';

/** Keeps the handles clear of the system's edge swipe for Back. */
const PHOTO_MARGIN = SPACING.xl;
const HANDLE_LENGTH = 22;
const HANDLE_WIDTH = 3;

const CORNER_STYLES = [
  { left: -HANDLE_WIDTH, top: -HANDLE_WIDTH, borderLeftWidth: HANDLE_WIDTH, borderTopWidth: HANDLE_WIDTH },
  { right: -HANDLE_WIDTH, top: -HANDLE_WIDTH, borderRightWidth: HANDLE_WIDTH, borderTopWidth: HANDLE_WIDTH },
  {
    right: -HANDLE_WIDTH,
    bottom: -HANDLE_WIDTH,
    borderRightWidth: HANDLE_WIDTH,
    borderBottomWidth: HANDLE_WIDTH,
  },
  {
    left: -HANDLE_WIDTH,
    bottom: -HANDLE_WIDTH,
    borderLeftWidth: HANDLE_WIDTH,
    borderBottomWidth: HANDLE_WIDTH,
  },
];

interface CropViewProps {
  photoUri: string;
  /** Before the crop's rotation. */
  photoSize: Size;
  viewportSize: Size;
  crop: PhotoCrop;
  onChange: (crop: PhotoCrop) => void;
}

export function CropView({ photoUri, photoSize, viewportSize, crop, onChange }: CropViewProps): ReactElement {
  const colors = useThemeColors();
  const dragStartRef = useRef<{ crop: PhotoCrop; point: Point } | null>(null);

  const rotatedSize = rotateSize(photoSize, crop.quarterTurnCount);
  const scale = Math.min(
    (viewportSize.width - 2 * PHOTO_MARGIN) / rotatedSize.width,
    (viewportSize.height - 2 * PHOTO_MARGIN) / rotatedSize.height,
  );
  const displaySize = { width: rotatedSize.width * scale, height: rotatedSize.height * scale };
  const frame = {
    left: crop.frame.x * displaySize.width,
    top: crop.frame.y * displaySize.height,
    width: crop.frame.width * displaySize.width,
    height: crop.frame.height * displaySize.height,
  };
  const scrimAreas = [
    { left: 0, right: 0, top: 0, height: frame.top },
    { left: 0, right: 0, top: frame.top + frame.height, bottom: 0 },
    { left: 0, width: frame.left, top: frame.top, height: frame.height },
    { left: frame.left + frame.width, right: 0, top: frame.top, height: frame.height },
  ];

  function convertToPhotoPoint({ x, y }: Point): Point {
    return {
      x: x - (viewportSize.width - displaySize.width) / 2,
      y: y - (viewportSize.height - displaySize.height) / 2,
    };
  }

  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: (event) => {
      dragStartRef.current = { crop, point: convertToPhotoPoint(event) };
    },
    onUpdate: (event) => {
      const start = dragStartRef.current;
      if (start) onChange(dragCrop(start.crop, displaySize, start.point, convertToPhotoPoint(event)));
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.centered, viewportSize]}>
        <View style={[styles.centered, styles.passive, displaySize]}>
          <Image
            source={{ uri: photoUri }}
            accessibilityLabel="Your photo"
            cachePolicy="none"
            contentFit="fill"
            style={[
              styles.photo,
              rotateSize(displaySize, crop.quarterTurnCount),
              { transform: [{ rotate: `${90 * crop.quarterTurnCount}deg` }] },
            ]}
          />
          {scrimAreas.map((area, index) => (
            <View key={index} style={[styles.absolute, area, { backgroundColor: colors.scrim }]} />
          ))}
          <View accessible role="img" aria-label="Crop frame" style={[styles.absolute, frame]}>
            <View style={styles.outline} />
            {CORNER_STYLES.map((cornerStyle, index) => (
              <View key={index} style={[styles.corner, cornerStyle, { borderColor: colors.text }]} />
            ))}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  passive: { pointerEvents: 'none' },
  absolute: { position: 'absolute' },
  // White, because that is what transparent pixels become.
  photo: { position: 'absolute', backgroundColor: 'white' },
  outline: { flex: 1, borderWidth: 1, borderColor: 'white' },
  corner: { position: 'absolute', width: HANDLE_LENGTH, height: HANDLE_LENGTH },
});
