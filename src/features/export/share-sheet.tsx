import type { SkImage } from '@shopify/react-native-skia';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Columns from 'lucide-react-native/icons/columns-2';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/list-row';
import { Progress } from '../../components/progress';
import { Sheet } from '../../components/sheet';
import { useAsyncAction } from '../../components/use-async-action';
import { renderDesign } from '../../rendering/draw-design';
import { renderSideBySide } from '../../rendering/export/side-by-side';
import type { Scene } from '../../rendering/scene';
import { useLibrary } from '../../storage/library-context';
import { SHARE_FAILURE_MESSAGE, shareImage } from './share-image';

export type SceneRenderer = (scene: Scene) => SkImage;

interface ShareSheetProps {
  designName: string;
  /** Loads the design as photographed, without a light preview, and passes it to `renderScene`. */
  createImage: (renderScene: SceneRenderer) => Promise<SkImage>;
  onOpenPainterSheet: () => void;
  onClose: () => void;
}

export function ShareSheet({
  designName,
  createImage,
  onOpenPainterSheet,
  onClose,
}: ShareSheetProps): ReactElement {
  const library = useLibrary();
  const shareAction = useAsyncAction(async (renderScene: SceneRenderer, subject?: string) => {
    await shareImage(library, { designName, subject }, () => createImage(renderScene));
    onClose();
  }, SHARE_FAILURE_MESSAGE);

  return (
    <Sheet title="Share" onClose={onClose}>
      <View>
        <ListRow
          label="Share photo"
          detail="The picture with its new colors."
          icon={ImageIcon}
          disabled={shareAction.isRunning}
          onPress={() => shareAction.run(renderDesign)}
        />
        <ListRow
          label="Share side by side"
          detail="The original next to the new look."
          icon={Columns}
          disabled={shareAction.isRunning}
          onPress={() => shareAction.run(renderSideBySide, 'before and after')}
        />
        <ListRow
          label="Share with painter"
          detail="A sheet with paint codes, sheen and quantities."
          icon={ClipboardList}
          disabled={shareAction.isRunning}
          onPress={() => {
            onClose();
            onOpenPainterSheet();
          }}
        />
        {shareAction.isRunning && <Progress label="Sharing" />}
      </View>
    </Sheet>
  );
}
