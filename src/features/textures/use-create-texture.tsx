import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';

import { ActionSheet } from '../../components/action-sheet';
import { useStartIntake } from '../intake/use-start-intake';

interface TextureCreation {
  startCreation: () => void;
  /** The choice between camera and gallery. The caller renders it. */
  sourceSheet: ReactNode;
}

export function useCreateTexture(): TextureCreation {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { takePhoto, chooseFromGallery } = useStartIntake('/create-texture');
  return {
    startCreation: () => setIsSheetOpen(true),
    sourceSheet: isSheetOpen && (
      <ActionSheet
        title="Create texture"
        actions={[
          { label: 'Take photo', icon: Camera, onPress: takePhoto },
          { label: 'Choose from gallery', icon: Images, onPress: chooseFromGallery },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
