import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** The Android counterpart of expo-screen-orientation's iOS-only `initialOrientation`. */
const withAndroidPortraitLaunch: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:screenOrientation'] = 'portrait';
    return manifestConfig;
  });

export default withAndroidPortraitLaunch;
