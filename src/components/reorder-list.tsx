import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListProps,
  useReorderableDrag,
} from 'react-native-reorderable-list';

import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** A list whose rows are dragged by a `ReorderHandle`. */
export function ReorderList<Item>(props: ReorderableListProps<Item>): ReactElement {
  // The offset lets the handle's press begin before the pan takes the touch.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  // @ts-expect-error The list needs a builder gesture, but in Gesture Handler 3 its type name means a hook gesture.
  return <ReorderableList testID="reorder-list" panGesture={panGesture} {...props} />;
}

/** Hidden from screen readers, which cannot drag: offer Move up and Move down as well. */
export function ReorderHandle({ label }: { label: string }): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      testID="reorder-handle"
      aria-hidden
      tabIndex={-1}
      aria-label={label}
      onPressIn={() => {
        playSelectionHaptic();
        startDrag();
      }}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="outline" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ handle: { alignItems: 'center', justifyContent: 'center' } });
