import { withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = 'apply plugin: "expo-root-project"';

// This must precede React Native's root plugin, which makes subprojects evaluate early.
const GRADLE_SNIPPET = `project(':vision-camera-resize-plugin') { library ->
  library.pluginManager.withPlugin('com.android.library') {
    library.android.defaultConfig.externalNativeBuild.cmake.arguments.add('-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON')
  }
}
`;

/** Builds vision-camera-resize-plugin for 16 KB memory pages, which Google Play requires. */
const withAlignedResizePlugin: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (gradleConfig) => {
    const { contents } = gradleConfig.modResults;
    if (contents.includes(GRADLE_SNIPPET)) return gradleConfig;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`android/build.gradle does not contain the anchor line: ${ANCHOR}`);
    }
    gradleConfig.modResults.contents = contents.replace(ANCHOR, `${GRADLE_SNIPPET}\n${ANCHOR}`);
    return gradleConfig;
  });

export default withAlignedResizePlugin;
