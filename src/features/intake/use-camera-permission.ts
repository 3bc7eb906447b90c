import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Requests the permission once, and notices a grant when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const [permission, setPermission] = useState<CameraPermission>('pending');
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setPermission(granted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
    // Only a query here: on Android a request pauses the activity, which would fire this listener again.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setPermission('granted'),
        console.warn,
      );
    });
    return () => subscription.remove();
  }, []);
  return permission;
}
