import SunMedium from 'lucide-react-native/icons/sun-medium';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Chip } from '../../components/chip';
import { playSelectionHaptic } from '../../components/haptics';
import { showNotice } from '../../components/notices';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { useAnnouncement } from '../../components/use-announcement';
import { averagePatchColor } from '../../core/capture/patch-color';
import { applyWhiteBalance, isPlausibleWhite } from '../../core/capture/white-balance';
import { extractShades } from '../../core/color/extract-shades';
import type { ImagePoint, RgbaImage } from '../../core/geometry/types';
import { PhotoLayout } from '../intake/photo-layout';
import { DestinationButtons } from './destination-buttons';
import { FrameCanvas } from './frame-canvas';
import { PaintDetailsSheet } from './paint-details-sheet';
import { ShadeTile } from './shade-tile';
import type { ColorDestination } from './use-color-destination';

/** The key of the swatch that the finger picked. Extracted shades are keyed by their hex. */
const PICKED_KEY = 'picked';

type WhiteBalance = { status: 'off' | 'picking' } | { status: 'on'; whiteHex: string };

const HINTS: Record<WhiteBalance['status'], string> = {
  off: 'Tap shades, or touch the photo to pick any point.',
  picking: 'Touch a white sheet of paper in the photo.',
  on: 'The light’s color cast is removed from these shades.',
};

interface FrozenFrameProps {
  frame: RgbaImage;
  destination: ColorDestination;
}

/** A still image with its dominant shades. */
export function FrozenFrame({ frame, destination }: FrozenFrameProps): ReactElement {
  const shades = useMemo(() => extractShades(frame), [frame]);
  const [pickedPoint, setPickedPoint] = useState<ImagePoint | null>(null);
  const [previewPoint, setPreviewPoint] = useState<ImagePoint | null>(null);
  const [whiteBalance, setWhiteBalance] = useState<WhiteBalance>({ status: 'off' });
  const [selectedKeys, setSelectedKeys] = useState<readonly string[]>([]);
  const [isDetailsSheetOpen, setIsDetailsSheetOpen] = useState(false);
  useAnnouncement(HINTS[whiteBalance.status]);

  const samplePoint = whiteBalance.status === 'picking' ? pickedPoint : (previewPoint ?? pickedPoint);
  const swatches = [
    ...shades.map(({ hex }) => ({ key: hex, hex })),
    ...(samplePoint ? [{ key: PICKED_KEY, hex: averagePatchColor(frame, samplePoint) }] : []),
  ].map(({ key, hex }) => ({
    key,
    hex: whiteBalance.status === 'on' ? applyWhiteBalance(hex, whiteBalance.whiteHex) : hex,
  }));
  const selectedColors = swatches.filter(({ key }) => selectedKeys.includes(key)).map(({ hex }) => ({ hex }));
  const source = selectedKeys.every((key) => key === PICKED_KEY) ? 'camera' : 'extracted';

  function toggleSwatch(key: string): void {
    setSelectedKeys((keys) =>
      keys.includes(key) ? keys.filter((otherKey) => otherKey !== key) : [...keys, key],
    );
  }

  function pickPoint(point: ImagePoint): void {
    playSelectionHaptic();
    if (whiteBalance.status !== 'picking') {
      setPickedPoint(point);
      if (!selectedKeys.includes(PICKED_KEY)) toggleSwatch(PICKED_KEY);
      return;
    }
    const whiteHex = averagePatchColor(frame, point);
    if (isPlausibleWhite(whiteHex)) setWhiteBalance({ status: 'on', whiteHex });
    else showNotice('That spot is too dark or too colorful to be white. Try another.');
  }

  return (
    <PhotoLayout
      renderPhoto={(viewportSize) => (
        <FrameCanvas
          frame={frame}
          viewportSize={viewportSize}
          markerPoint={pickedPoint}
          onPreview={setPreviewPoint}
          onPick={pickPoint}
        />
      )}
    >
      <Text variant="caption" color={whiteBalance.status === 'picking' ? 'accent' : 'secondaryText'}>
        {HINTS[whiteBalance.status]}
      </Text>
      <View>
        <View role="group" aria-label="Shades" style={styles.swatches}>
          {swatches.map(({ key, hex }) => (
            <ShadeTile
              key={key}
              hex={hex}
              isPicked={key === PICKED_KEY}
              isSelected={selectedKeys.includes(key)}
              onPress={() => toggleSwatch(key)}
            />
          ))}
        </View>
        <View style={styles.options}>
          <Chip
            role="checkbox"
            label="White balance"
            icon={SunMedium}
            isSelected={whiteBalance.status !== 'off'}
            onPress={() => setWhiteBalance({ status: whiteBalance.status === 'off' ? 'picking' : 'off' })}
          />
          <Button
            label="Paint details"
            icon={Tag}
            variant="plain"
            disabled={selectedColors.length !== 1}
            onPress={() => setIsDetailsSheetOpen(true)}
            style={styles.detailsButton}
          />
        </View>
      </View>
      <DestinationButtons
        colors={selectedColors}
        source={source}
        destination={destination}
        onAdded={() => setSelectedKeys([])}
      />
      {isDetailsSheetOpen && (
        <PaintDetailsSheet
          hex={selectedColors[0].hex}
          source={source}
          destination={destination}
          onClose={() => setIsDetailsSheetOpen(false)}
        />
      )}
    </PhotoLayout>
  );
}

const styles = StyleSheet.create({
  // Two rows are reserved, so that a new swatch does not resize the photo under the finger.
  swatches: { flexDirection: 'row', flexWrap: 'wrap', minHeight: 124, marginHorizontal: -SPACING.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  detailsButton: { paddingHorizontal: 0 },
});
