import type { ExpoConfig } from 'expo/config'
import { withInfoPlist } from 'expo/config-plugins'

/**
 * Removes the `fetch` background mode, which expo-task-manager always declares. Polling uses only `processing`, and App
 * Review refuses a mode that the app does not use.
 */
export default function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes
    if (Array.isArray(modes)) plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch')
    return plistConfig
  })
}
