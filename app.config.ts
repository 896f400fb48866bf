// Lets this file import TypeScript modules.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import { PALETTES } from './constants/colors'
import { LANGUAGES } from './i18n/languages'
import permissionTexts from './i18n/permissions/en.json'
import { version } from './package.json'

const APP_ID = 'app.shopbell.inbox'
/** Both stores refuse an upload whose build number is not higher than the last one. */
const BUILD_NUMBER = 3
/** Where the publisher hosts docs/privacy-policy.md. Both stores require the app to link to it. */
const PRIVACY_POLICY_URL: string | undefined = undefined

const config: ExpoConfig = {
  name: 'Shopbell',
  slug: 'shopbell',
  scheme: 'shopbell',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PALETTES.light.actionFill,
  experiments: { reactCompiler: true },
  extra: { privacyPolicyUrl: PRIVACY_POLICY_URL },
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./i18n/permissions/${language}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    infoPlist: {
      ...permissionTexts.ios,
      CFBundleAllowMixedLocalizations: true,
      // Applies to iPhones. The `orientation` setting would also lock Android tablets; see `useStackOptions`.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait']
    },
    config: { usesNonExemptEncryption: false }
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // A backup would copy cached customer messages to the user's cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png'
    },
    // Added by the project template or by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'
    ]
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.headerStart,
        dark: { backgroundColor: PALETTES.dark.headerStart }
      }
    ],
    'expo-camera',
    'expo-image-picker',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-media-library', { granularPermissions: [] }],
    // A transfer to a new phone ignores `allowBackup`. This plugin's rules keep databases and files out of it.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-build-properties',
      {
        android: { minSdkVersion: 26, extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        // Without scenes, an app that is built with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true }
      }
    ],
    './plugins/with-background-launch.ts',
    'expo-background-task',
    './plugins/without-background-fetch.ts',
    ['./plugins/with-notifications.ts', { icon: './assets/notification-icon.png' }],
    '@react-native-community/datetimepicker',
    ['./plugins/with-async-storage-size.ts', { sizeMegabytes: 200 }]
  ]
}

export default config
