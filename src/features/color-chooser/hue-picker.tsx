import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ColorPicker, { BrightnessSlider, HueSlider, SaturationSlider } from 'reanimated-color-picker';

import { FixedBar } from '../../components/fixed-bar';
import { Text } from '../../components/text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../components/theme';
import { useFontScale } from '../../components/use-font-scale';

/** Points, at the default text size. */
const LABEL_WIDTH = 64;

interface HuePickerProps {
  hex: string;
  onPreview: (hex: string) => void;
  onChange: (hex: string) => void;
}

function ChannelSlider({
  label,
  component: Slider,
}: {
  label: string;
  component: typeof HueSlider;
}): ReactElement {
  // The slider previews on touch-down but reports no end if a scroll view then takes the touch. This gesture claims it first.
  const gestures = useMemo(() => [Gesture.Pan().minDistance(0)], []);
  const labelWidth = LABEL_WIDTH * useFontScale('bar');
  return (
    <FixedBar style={styles.row}>
      <Text aria-hidden variant="caption" style={{ minWidth: labelWidth }}>
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        adaptSpectrum={Slider !== HueSlider}
        gestures={gestures}
        style={styles.slider}
      />
    </FixedBar>
  );
}

export function HuePicker({ hex, onPreview, onChange }: HuePickerProps): ReactElement {
  // A previewed color returns through `hex` a few frames late and would pull the thumb back.
  const [dragStartHex, setDragStartHex] = useState<string | null>(null);
  return (
    <ColorPicker
      value={dragStartHex ?? hex}
      sliderThickness={MIN_TARGET_SIZE}
      thumbSize={28}
      thumbShape="circle"
      boundedThumb
      enableColorAnnouncements={false}
      onChangeJS={(formats) => {
        setDragStartHex((startHex) => startHex ?? hex);
        onPreview(formats.hex.toUpperCase());
      }}
      onCompleteJS={(formats) => {
        setDragStartHex(null);
        onChange(formats.hex.toUpperCase());
      }}
      style={styles.picker}
    >
      <ChannelSlider label="Hue" component={HueSlider} />
      <ChannelSlider label="Saturation" component={SaturationSlider} />
      <ChannelSlider label="Brightness" component={BrightnessSlider} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1, borderRadius: RADIUS.picture },
});
