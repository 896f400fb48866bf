import { cp } from 'node:fs/promises'
import path from 'node:path'

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin
} from 'expo/config-plugins'

interface NotificationPluginOptions {
  /** Path, from the project root, of a 96x96 white-on-transparent PNG for the Android status bar. */
  icon: string
}

const PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.RECEIVE_BOOT_COMPLETED'
]

/** notifee's own manifest merges these in; the app neither overrides Do Not Disturb nor closes system dialogs. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS'
]

/** notifee declares this service as `shortService` (3 minutes), and `dataSync` is limited to 6 hours a day. */
const CONNECTION_SERVICE = {
  $: {
    'android:name': 'app.notifee.core.ForegroundService',
    'android:exported': 'false' as const,
    'android:foregroundServiceType': 'specialUse',
    'tools:replace': 'android:foregroundServiceType'
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value':
          'Keeps a connection to a self-hosted server to receive customer messages without a push service'
      }
    }
  ]
}

/** Expo creates the class that this entry names whenever a poll must start JavaScript. */
const APP_LOADER_ENTRY = {
  $: {
    'android:name': 'org.unimodules.core.AppLoader#react-native-headless',
    'android:value': 'expo.modules.backgroundexecution.PersistentAppLoader',
    'tools:replace': 'android:value'
  }
}

const withPersistentAppLoader: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, APP_LOADER_ENTRY.$['android:name'])
    application['meta-data'] = [...(application['meta-data'] ?? []), APP_LOADER_ENTRY]
    return manifestConfig
  })

const withConnectionService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== CONNECTION_SERVICE.$['android:name']
    )
    application.service = [...otherServices, CONNECTION_SERVICE]
    return manifestConfig
  })

const withNotificationIcon: ConfigPlugin<string> = (config, iconPath) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest
      const drawablePath = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png')
      await cp(path.resolve(projectRoot, iconPath), drawablePath)
      return modConfig
    }
  ])

/** Configures Android for @notifee/react-native, which has no config plugin of its own. */
const withNotifications: ConfigPlugin<NotificationPluginOptions> = (config, { icon }) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, PERMISSIONS],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withConnectionService,
    withPersistentAppLoader,
    [withNotificationIcon, icon]
  ])

export default withNotifications
