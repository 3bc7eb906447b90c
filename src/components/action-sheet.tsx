import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconGlyph } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  icon: IconGlyph;
  detail?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ onPress, ...action }) => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
