import type { ExpoConfig } from 'expo/config';

const ID = 'org.daisyplayer.app';

// The type that a sharing app gives is often wrong or missing, so every file is offered and detection decides.
const SHARED_TYPES = ['*/*'];

/** The App Store wants a reason for each private resource that linked code refers to. The app asks for neither. */
const unused = (resource: string) => `Daisy Player does not use ${resource}, and never asks for access.`;

const config: ExpoConfig = {
  name: 'Daisy Player',
  slug: 'daisy-player',
  scheme: 'daisyplayer',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Wi-Fi import receives books from a computer on your network.',
      NSPhotoLibraryUsageDescription: unused('your photos'),
      ITSAppUsesNonExemptEncryption: false,
    },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#1B5394',
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'VIBRATE',
      'RECORD_AUDIO',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', lang: 'en', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: unused('the microphone'), recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: '#1B5394' }],
    [
      'expo-share-intent',
      {
        androidIntentFilters: SHARED_TYPES,
        androidMultiIntentFilters: SHARED_TYPES,
        iosActivationRules: {
          NSExtensionActivationSupportsFileWithMaxCount: 50,
          NSExtensionActivationSupportsMovieWithMaxCount: 50,
        },
        iosShareExtensionName: 'Daisy Player Import',
      },
    ],
    './plugins/forgetOldShare',
    'expo-sqlite',
    'expo-asset',
    'expo-font',
  ],
};

export default config;
