import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Pipette from 'lucide-react-native/icons/pipette';
import { Fragment, type ReactElement, useMemo } from 'react';

import { IconButton } from '../../../components/button';
import { extractShades } from '../../../core/color/extract-shades';
import type { PaintColor } from '../../../core/color/types';
import { setColor } from '../../../core/design/finishes';
import { readRgbaImage } from '../../../rendering/image-sampling';
import { ColorChooser } from '../../color-chooser/color-chooser';
import { useEditor, useEditorState } from '../editor-context';
import { useSession } from '../session/session-context';
import { useAuxiliaryTool } from './use-auxiliary-tool';

/** Pixels. */
const SHADE_SAMPLE_EDGE = 96;

export function ColorTab({ color }: { color: PaintColor | null }): ReactElement {
  const editor = useEditor();
  const { loader } = useSession();
  const regionIds = useEditorState((state) => state.selectedRegionIds);
  const [isEyedropperActive, toggleEyedropper] = useAuxiliaryTool('eyedropper');
  const photoShades = useMemo(
    () => extractShades(readRgbaImage(loader.photo, SHADE_SAMPLE_EDGE)).map(({ hex }) => hex),
    [loader],
  );

  return (
    <ColorChooser
      color={color}
      photoShades={photoShades}
      onChange={(newColor) => editor.applyColor(newColor)}
      onPreview={(newColor) => editor.previewContent(setColor(regionIds, newColor))}
      actions={
        <Fragment>
          <IconButton
            label="Eyedropper"
            icon={Pipette}
            variant={isEyedropperActive ? 'primary' : 'secondary'}
            onPress={toggleEyedropper}
          />
          <IconButton
            label="Color Capture"
            icon={Camera}
            variant="secondary"
            onPress={() => router.push('/color-capture?target=region')}
          />
        </Fragment>
      }
    />
  );
}
