import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewInstance,
  TextInput,
  View,
  type ViewInstance,
} from 'react-native';

/** Points above the focused field, for its label and its region's name. */
const FIELD_CLEARANCE = 64;

/** Scrolls the focused field into view when the keyboard appears. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);
  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
