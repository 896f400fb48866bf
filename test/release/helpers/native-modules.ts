// Each entry lists the constants and functions that the app depends on; any other function of the module does nothing.
// A module without an entry is missing, as it would be in a binary that was built without it.
import errorTexts from '@/i18n/errors/en.json'

import { failTest } from './fail-test'
import { WINDOW_FRAME } from './view-tree'

const WINDOW_METRICS = { ...WINDOW_FRAME, scale: 3, fontScale: 1 }
const NOTIFICATION_SETTINGS = { authorizationStatus: 1, android: { alarm: 1 } }
const EXCEPTION_TEXTS = [errorTexts.unknown, ...Object.values(errorTexts.storage)]

/** The app shows an exception that it has caught in a toast, and announces every toast. */
function checkAnnouncement(text: string) {
  if (EXCEPTION_TEXTS.includes(text)) failTest(new Error(`The app caught an exception and showed "${text}"`))
}

/** A file or directory of an empty file system. */
class FileSystemEntry {
  constructor(readonly uri: string) {}
  validatePath() {}
}

function createAsyncStorageModule() {
  const values = new Map<string, string>()

  return {
    getAllKeys: (callback) => setImmediate(callback, null, [...values.keys()]),
    multiGet(keys, callback) {
      const entries = keys.map((key) => [key, values.get(key) ?? null])
      setImmediate(callback, null, entries)
    },
    multiSet(entries, callback) {
      for (const [key, value] of entries) values.set(key, value)
      setImmediate(callback)
    },
    multiRemove(keys, callback) {
      for (const key of keys) values.delete(key)
      setImmediate(callback)
    }
  }
}

function createSecureStoreModule() {
  const values = new Map<string, string>()

  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key)
  }
}

/** The modules that React Native and its libraries get from `TurboModuleRegistry` or `NativeModules`. */
export function createTurboModules() {
  return {
    AccessibilityInfo: { announceForAccessibility: checkAnnouncement },
    AccessibilityManager: { announceForAccessibility: checkAnnouncement },
    AppState: { initialAppState: 'active' },
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: { Dimensions: { window: WINDOW_METRICS, screen: WINDOW_METRICS } },
    ImageLoader: {},
    IntentAndroid: {},
    KeyboardController: {},
    KeyboardObserver: {},
    LinkingManager: {},
    NativeAnimatedModule: {},
    NativeAnimatedTurboModule: {},
    NativeMicrotasksCxx: { queueMicrotask },
    Networking: {},
    NotifeeApiModule: {
      getChannels: async () => [],
      getDisplayedNotifications: async () => [],
      getNotificationSettings: async () => NOTIFICATION_SETTINGS,
      getTriggerNotifications: async () => []
    },
    PlatformConstants: { Version: 35, osVersion: '26.0', reactNativeVersion: { major: 0, minor: 86, patch: 3 } },
    RNCAsyncStorage: createAsyncStorageModule(),
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }) },
    RNCTimePicker: {},
    RNDeviceInfo: { getTotalMemory: async () => 8e9 },
    RNDocumentViewer: {},
    RNGestureHandlerModule: {},
    ReanimatedModule: {},
    SourceCode: { scriptURL: 'file:///main.jsbundle' },
    StatusBarManager: {},
    WorkletsModule: {}
  }
}

/** The modules that Expo's libraries and the app's own `modules/` get from `requireNativeModule`. */
export function createExpoModules() {
  return {
    BackgroundExecution: {},
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoAudio: {},
    ExpoBackgroundTask: {},
    ExpoCamera: {},
    ExpoClipboard: {},
    ExpoDevice: {},
    ExpoDocumentPicker: {},
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoHaptics: {},
    ExpoImage: {},
    ExpoImageManipulator: {},
    ExpoKeepAwake: {},
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: {
      getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: false }],
      getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }]
    },
    ExpoMediaLibraryNext: {},
    ExpoSecureStore: createSecureStoreModule(),
    ExpoSharing: {},
    ExpoSplashScreen: {},
    ExpoTaskManager: {},
    ExpoVideo: {},
    ExpoWebBrowser: {},
    ExponentConstants: { manifest: {}, executionEnvironment: 'bare' },
    ExponentImagePicker: {},
    FileSystem: {
      FileSystemFile: FileSystemEntry,
      FileSystemDirectory: FileSystemEntry,
      cacheDirectory: 'file:///cache/',
      documentDirectory: 'file:///documents/'
    },
    SystemLanguageModel: { getStatus: async () => 'unsupportedDevice' }
  }
}
