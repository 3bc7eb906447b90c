import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Requests the permission once, and notices a grant when the user returns from the system settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const [permission, , queryPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    // Only a query here: on Android a request pauses the activity, which would fire this listener again.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') queryPermission().catch(console.warn);
    });
    return () => subscription.remove();
  }, [queryPermission]);
  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
