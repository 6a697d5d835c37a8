import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

// AsyncStorage's Android default of 6 MB holds only a few of the largest compositions.
const ANDROID_STORAGE_SIZE_MB = 512;

const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

/** With a system language such as Urdu, Android would otherwise mirror the order of the matras. */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });

export default function extendConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  return withStorageSize(withLeftToRightLayout(config));
}
