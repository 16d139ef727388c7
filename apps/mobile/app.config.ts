import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'com.soako.app';
const CANVAS_COLOR = '#0A0E14';
const ACCENT_COLOR = '#FF6B00';
const RELEASE_SETTINGS = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

/** A release without a maps key crashes on its first map, and phones refuse plain HTTP. */
function checkReleaseSettings(): void {
  const missingNames = RELEASE_SETTINGS.filter((name) => !process.env[name]);
  if (missingNames.length > 0) throw new Error(`a release build needs ${missingNames.join(', ')}`);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://'))
    throw new Error(`EXPO_PUBLIC_API_URL ${apiUrl} must start with https:// in a release build`);
}

export default function createConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') checkReleaseSettings();

  const cameraPermission =
    'Soako uses the camera for photos of your house, your load and finished jobs.';
  return {
    name: 'Soako',
    slug: 'soako',
    scheme: 'soako',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: CANVAS_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: CANVAS_COLOR },
      ],
      [
        'expo-camera',
        {
          cameraPermission,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission,
          microphonePermission: false,
          photosPermission:
            'Soako uses the photos you choose to show drivers your house or your load.',
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Soako uses your location to find your address and, for drivers, to show customers where you are.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // expo-location links Core Motion, and App Store Connect rejects a build without this text.
          motionUsagePermission: 'Soako does not read your motion or fitness activity.',
          isAndroidForegroundServiceEnabled: true,
          isIosBackgroundLocationEnabled: true,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'updates' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
    ],
  };
}
