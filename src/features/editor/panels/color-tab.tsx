import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Pipette from 'lucide-react-native/icons/pipette';
import { Fragment, type ReactElement, type Ref, useMemo } from 'react';

import { IconButton } from '../../../components/button';
import { extractFurnishingShades } from '../../../core/color/furnishing-shades';
import type { PaintColor } from '../../../core/color/types';
import { setColor } from '../../../core/design/finishes';
import { readRgbaImage } from '../../../rendering/image-sampling';
import { ColorChooser, type ColorChooserHandle } from '../../color-chooser/color-chooser';
import { useEditor, useEditorState } from '../editor-context';
import { useSession } from '../session/session-context';
import { useAuxiliaryTool } from './use-auxiliary-tool';

/** Pixels. */
const SHADE_SAMPLE_EDGE = 96;

export function ColorTab({
  color,
  ref,
}: {
  color: PaintColor | null;
  ref: Ref<ColorChooserHandle>;
}): ReactElement {
  const editor = useEditor();
  const { loader } = useSession();
  const regionIds = useEditorState((state) => state.selectedRegionIds);
  const [isEyedropperActive, toggleEyedropper] = useAuxiliaryTool('eyedropper');
  const photoShades = useMemo(
    () => extractFurnishingShades(readRgbaImage(loader.photo, SHADE_SAMPLE_EDGE)),
    [loader],
  );

  return (
    <ColorChooser
      ref={ref}
      color={color}
      photoShades={photoShades}
      onChange={(newColor) => editor.applyColor(newColor)}
      onPreview={(newColor) => editor.previewContent(setColor(regionIds, newColor))}
      actions={
        <Fragment>
          <IconButton
            label="Eyedropper"
            icon={Pipette}
            variant={isEyedropperActive ? 'primary' : 'plain'}
            onPress={toggleEyedropper}
          />
          <IconButton
            label="Color Capture"
            icon={Camera}
            onPress={() => router.push('/color-capture?target=region')}
          />
        </Fragment>
      }
    />
  );
}
