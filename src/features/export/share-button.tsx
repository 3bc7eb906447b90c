import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/button';
import { useEditor } from '../editor/editor-context';
import { useSession } from '../editor/session/session-context';
import { ShareSheet } from './share-sheet';

/** Shares the open design, including its unsaved changes. */
export function ShareButton({
  designName,
  onOpen,
}: {
  designName: string;
  onOpen: () => void;
}): ReactElement {
  const editor = useEditor();
  const { loader, tools } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Share"
        icon={Share}
        onPress={() => {
          onOpen();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <ShareSheet
          designName={designName}
          createImage={async (renderScene) => {
            await tools.waitUntilIdle();
            return renderScene(await loader.loadScene(editor.getContent()));
          }}
          onOpenPainterSheet={() => router.navigate('/painter-sheet')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
