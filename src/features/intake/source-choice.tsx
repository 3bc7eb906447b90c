import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import type { IconGlyph } from '../../components/icon';

interface SourceChoiceProps {
  icon: IconGlyph;
  title: string;
  message: string;
  onTakePhoto: () => void;
  onChooseFromGallery: () => void;
}

export function SourceChoice({
  onTakePhoto,
  onChooseFromGallery,
  ...props
}: SourceChoiceProps): ReactElement {
  return (
    <EmptyState {...props}>
      <Button label="Take photo" icon={Camera} variant="primary" onPress={onTakePhoto} />
      <Button label="Choose from gallery" icon={Images} onPress={onChooseFromGallery} />
    </EmptyState>
  );
}
