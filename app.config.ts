import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'app.wallcolor.visualizer';
const CAMERA_PERMISSION = 'Photograph your walls and capture colors. Photos stay on this phone.';
/** Only a development build may use the network, which it needs to reach Metro. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** Permissions that Expo's template or a library would otherwise add. */
const BLOCKED_PERMISSIONS = [
  ...(isDevelopmentBuild ? [] : ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW']),
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Wall Color Visualizer',
  slug: 'wall-color-visualizer',
  version: '1.0.0',
  scheme: 'wallcolor',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: '#FFFFFF',
    },
  },
  plugins: [
    'expo-router',
    // The interface is in English, and mirrored views would not match touches or Skia's coordinates.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo to try colors on. Photos stay on this phone.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#141414' },
      },
    ],
  ],
};

// Excluding ML Kit also takes `barcodeScannerEnabled` above and `buildFromSource` in package.json.
export default withGradleProperties(config, (modConfig) => ({
  ...modConfig,
  modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    modConfig.modResults,
    'expo.camera.document-scanner-enabled',
    'false',
  ),
}));
