import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Progress } from '../../components/progress';
import { useAsyncAction } from '../../components/use-async-action';
import { usePlatform } from '../../platform/platform-context';
import { CameraViewfinder, type CameraViewfinderProps } from './camera-viewfinder';
import { useCameraPermission } from './use-camera-permission';

interface CameraStepProps extends CameraViewfinderProps {
  /** Completes the sentence "Allow the camera in Settings to …". */
  purpose: string;
}

/** The viewfinder, or the reason why there is none. The camera is released when the screen loses focus. */
export function CameraStep({ purpose, ...viewfinderProps }: CameraStepProps): ReactElement | null {
  const platform = usePlatform();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [hasMountError, setHasMountError] = useState(false);
  const settingsAction = useAsyncAction(() => platform.openSettings(), 'Couldn’t open Settings.');
  const galleryButton = (
    <Button label="Choose from gallery" icon={Images} onPress={viewfinderProps.onChooseFromGallery} />
  );

  if (permission === 'pending') return <Progress label="Starting camera" />;
  if (permission === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        title="Camera access is off"
        message={`Allow the camera in Settings to ${purpose}. Your photos stay on this phone.`}
      >
        <Button label="Open settings" variant="primary" onPress={() => settingsAction.run()} />
        {galleryButton}
      </EmptyState>
    );
  }
  if (hasMountError) {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera didn’t start"
        message="Close any other app that is using it, or choose a photo that you already have."
      >
        <Button label="Try again" variant="primary" onPress={() => setHasMountError(false)} />
        {galleryButton}
      </EmptyState>
    );
  }
  return isFocused ? (
    <CameraViewfinder {...viewfinderProps} onMountError={() => setHasMountError(true)} />
  ) : null;
}
