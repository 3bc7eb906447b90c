import NativeSlider from '@react-native-community/slider';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampValue } from '../core/clamp';
import { Text } from './text';
import { MIN_TARGET_SIZE, SPACING, useThemeColors } from './theme';

const STEP_COUNT_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

interface SliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  unit?: string;
  /** Puts the label above the track, to share a row with other controls. */
  isCompact?: boolean;
  /** Called during a drag. */
  onPreview?: (value: number) => void;
  /** Called once when a drag ends, and on each key press or screen-reader adjustment. */
  onChange: (value: number) => void;
}

export function Slider({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  unit = '',
  isCompact = false,
  onPreview,
  onChange,
}: SliderProps): ReactElement {
  const colors = useThemeColors();
  // The native thumb jumps back when `value` changes during a drag, so it keeps the start value.
  const [drag, setDrag] = useState<{ startValue: number; value: number } | null>(null);
  const isDraggingRef = useRef(false);
  const shownValue = drag?.value ?? value;

  function handleValueChange(newValue: number): void {
    if (isDraggingRef.current) {
      setDrag((current) => current && { ...current, value: newValue });
      onPreview?.(newValue);
    } else if (newValue !== value) {
      onChange(newValue);
    }
  }

  return (
    <View style={isCompact ? styles.compactRow : styles.row}>
      <Text aria-hidden variant="caption" style={styles.label}>
        {label}
      </Text>
      <NativeSlider
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={shownValue}
        accessibilityLabel={label}
        tabIndex={0}
        onKeyDown={(event) => {
          const stepCount = STEP_COUNT_BY_KEY[event.nativeEvent.key];
          if (stepCount === undefined) return;
          event.preventDefault();
          handleValueChange(clampValue(value + stepCount * step, minimum, maximum));
        }}
        // The library reads a value of 0 as unset, so its range is shifted to start at 0.
        value={(drag?.startValue ?? value) - minimum}
        maximumValue={maximum - minimum}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.hairline}
        thumbTintColor={colors.text}
        onSlidingStart={() => {
          isDraggingRef.current = true;
          setDrag({ startValue: value, value });
        }}
        onValueChange={(offset) => handleValueChange(minimum + offset)}
        onSlidingComplete={(offset) => {
          isDraggingRef.current = false;
          setDrag(null);
          onChange(minimum + offset);
        }}
        style={isCompact ? styles.compactSlider : styles.slider}
      />
      <Text
        aria-hidden
        variant="caption"
        color="secondaryText"
        style={styles.value}
      >{`${shownValue}${unit}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  compactRow: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    minWidth: 96,
    paddingBottom: SPACING.page + SPACING.xs,
  },
  compactSlider: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -SPACING.sm - 2,
    height: MIN_TARGET_SIZE,
    zIndex: 1,
  },
  label: { minWidth: 56 },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
  value: { minWidth: 34, textAlign: 'right' },
});
