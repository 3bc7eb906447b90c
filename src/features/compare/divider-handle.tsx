import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/icon';
import { MIN_TARGET_SIZE, useThemeColors } from '../../components/theme';
import { clampValue } from '../../core/clamp';

export const INITIAL_DIVIDER_PERCENT = 50;
/** By accessibility action or key. */
const PERCENT_STEPS: Readonly<Record<string, number>> = {
  increment: 10,
  decrement: -10,
  ArrowRight: 10,
  ArrowLeft: -10,
};

interface DividerHandleProps {
  /** The divider's position, from 0 at the left edge to 100. */
  percent: SharedValue<number>;
  trackWidth: number;
  leftName: string;
  rightName: string;
}

/** A vertical line that a finger drags on the UI thread, and that a screen reader or a keyboard steps. */
export function DividerHandle({
  percent,
  trackWidth,
  leftName,
  rightName,
}: DividerHandleProps): ReactElement {
  const colors = useThemeColors();
  const [settledPercent, setSettledPercent] = useState(INITIAL_DIVIDER_PERCENT);
  const trackOrigin = useSharedValue(0);
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: ({ absoluteX }) => {
      'worklet';
      trackOrigin.set(absoluteX - (percent.get() / 100) * trackWidth);
    },
    onUpdate: ({ absoluteX }) => {
      'worklet';
      percent.set(clampValue(((absoluteX - trackOrigin.get()) / trackWidth) * 100, 0, 100));
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(setSettledPercent, Math.round(percent.get()));
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100) * trackWidth }],
  }));

  function stepDivider(inputName: string): void {
    const steppedPercent = clampValue(settledPercent + (PERCENT_STEPS[inputName] ?? 0), 0, 100);
    percent.set(steppedPercent);
    setSettledPercent(steppedPercent);
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.handle, positionStyle]}>
        <View style={[styles.line, { backgroundColor: colors.onOverlay }]} />
        <View
          accessible
          tabIndex={0}
          role="slider"
          aria-label="Divider"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={settledPercent}
          aria-valuetext={`${settledPercent}% ${leftName}, ${100 - settledPercent}% ${rightName}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => stepDivider(nativeEvent.actionName)}
          onKeyDown={({ nativeEvent }) => stepDivider(nativeEvent.key)}
          style={[styles.knob, { backgroundColor: colors.overlay, borderColor: colors.onOverlay }]}
        >
          <Icon icon={ChevronsLeftRight} color="onOverlay" />
        </View>
        <View style={[styles.line, { backgroundColor: colors.onOverlay }]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TARGET_SIZE / 2,
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
  },
  line: { flex: 1, width: 2 },
  knob: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
