import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins'

/** Raises the limit of AsyncStorage's Android database, which is 6 MB by default. */
export default function withAsyncStorageSize(
  config: ExpoConfig,
  { sizeMegabytes }: { sizeMegabytes: number }
): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes)
    )
    return gradleConfig
  })
}
