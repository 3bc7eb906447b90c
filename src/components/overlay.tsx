import { Fragment, type ReactElement, type ReactNode, useId, useLayoutEffect, useRef, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useThemeColors } from './theme';
import { useHardwareBack } from './use-hardware-back';

const DOUBLE_TAP_MILLISECONDS = 300;

const useOverlayElements = create<ReadonlyMap<string, ReactNode>>(() => new Map());

function removeOverlay(id: string): void {
  useOverlayElements.setState((elements) => new Map([...elements].filter(([key]) => key !== id)), true);
}

/**
 * Draws overlays above `children`. React Native's Modal is not used because it covers toasts, and
 * because iOS presents no second modal, picker or share sheet while a modal is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const elements = [...useOverlayElements()];
  return (
    <Fragment>
      <View aria-hidden={elements.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {elements.map(([id, element], index) => (
        <View key={id} aria-hidden={index < elements.length - 1} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </Fragment>
  );
}

interface OverlayProps {
  label: string;
  alignment: 'center' | 'flex-end';
  style: StyleProp<ViewStyle>;
  onClose: () => void;
  children: ReactNode;
}

/** Ignores the end of the long press, or the second tap of the double tap, that opened its overlay. */
function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const [mountTime] = useState(Date.now);
  const isDeliberateRef = useRef(false);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPressIn={() => (isDeliberateRef.current = Date.now() - mountTime > DOUBLE_TAP_MILLISECONDS)}
      onPress={() => isDeliberateRef.current && onPress()}
      style={StyleSheet.absoluteFill}
    />
  );
}

function OverlayFrame({ label, alignment, style, onClose, children }: OverlayProps): ReactElement {
  const colors = useThemeColors();
  useHardwareBack(true, onClose);
  return (
    <Animated.View entering={FadeIn.duration(140)} style={[styles.fill, { backgroundColor: colors.scrim }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView edges={['top', 'left', 'right']} style={[styles.frame, { justifyContent: alignment }]}>
          <Scrim onPress={onClose} />
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[styles.panel, { backgroundColor: colors.surface }, style]}
          >
            {children}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A modal panel over a scrim. Its children get the contexts that are above `OverlayHost`. */
export function Overlay(props: OverlayProps): null {
  const id = useId();
  // KeyboardAvoidingView misses a keyboard that is already open. This runs before a field of the overlay mounts.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    useOverlayElements.setState((elements) => new Map(elements).set(id, <OverlayFrame {...props} />), true);
  }, [id, props]);
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, alignItems: 'center' },
  panel: { maxHeight: '94%' },
});
