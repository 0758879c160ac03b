import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.upcount.mobile';

// Expo evaluates this file without the app's modules, so these repeat src/theme/tokens.ts.
const BRAND_COLOR = '#15803D';
const LIGHT_PAGE_COLOR = '#F6F7F5';
const DARK_PAGE_COLOR = '#0B100D';

const config: ExpoConfig = {
  name: 'Upcount',
  slug: 'upcount',
  scheme: 'upcount',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The app launches in portrait (see `plugins`) and rotates only during a workout.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    // Requested by the project template or by a library, and not used by the app.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    'expo-router',
    // Frame processors use hardware buffers, which need API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/images/splash.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    [
      'react-native-vision-camera',
      {
        cameraPermissionText:
          'Upcount uses the camera to count your push-ups. Video is never saved and never leaves your phone.',
        enableLocation: false,
      },
    ],
    [
      'react-native-fast-tflite',
      {
        enableCoreMLDelegate: true,
        enableAndroidGpuLibraries: ['libOpenCL-pixel.so', 'libGLES_mali.so'],
      },
    ],
    './plugins/withAlignedResizePlugin.ts',
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    './plugins/withAndroidPortraitLaunch.ts',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    './plugins/withoutPushEntitlement.ts',
    ['expo-notifications', { icon: './assets/images/notification.png', color: BRAND_COLOR }],
  ],
  experiments: { typedRoutes: true },
};

export default config;
