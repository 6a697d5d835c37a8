import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

// AsyncStorage's Android default of 6 MB holds only a few of the largest compositions.
const ANDROID_STORAGE_SIZE_MB = 512;

export default function extendConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(ANDROID_STORAGE_SIZE_MB),
    });
    return gradleConfig;
  });
}
