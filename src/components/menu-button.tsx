import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from './action-sheet';
import { IconButton } from './button';

/** A button that opens the actions of the item named `title`. */
export function MenuButton({
  title,
  actions,
}: {
  title: string;
  actions: readonly SheetAction[];
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={`More actions for ${title}`} icon={Ellipsis} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
