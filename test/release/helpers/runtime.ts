import { readFileSync } from 'node:fs'
import vm from 'node:vm'

import missingHermesApis from '@/dev/missing-hermes-apis'
import { findBundlePath, type PlatformName } from '@/dev/scripts/release-bundles'

import { failTest } from './fail-test'
import { createExpoModules, createTurboModules } from './native-modules'
import { createFetchModule, createWebSocketModule } from './network'
import { createStub, createStubs, ExpoEventEmitter } from './stub'
import { createViewTree } from './view-tree'

const FRAME_INTERVAL_MS = 16

/** Returns the timer globals. Their callbacks stop running once `signal` is aborted. */
function createTimers(signal: AbortSignal) {
  function wrapScheduler(schedule) {
    return (callback, delayMs, ...args) => Number(schedule(() => signal.aborted || callback(...args), delayMs))
  }
  const scheduleTimeout = wrapScheduler(setTimeout)

  return {
    setTimeout: scheduleTimeout,
    setInterval: wrapScheduler(setInterval),
    requestAnimationFrame: (callback) => scheduleTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout
  }
}

/** Runs the release bundle of `platform` in a new JavaScript context, with the globals that a phone would install. */
export function launchBundle(platform: PlatformName, standInOrigin: string) {
  const context = vm.createContext()
  const globals = vm.runInContext('globalThis', context)
  const timerController = new AbortController()
  const viewTree = createViewTree((value) => globals.JSON.parse(JSON.stringify(value)))
  const callableModules = {}

  const emitDeviceEvent = (name, payload) => callableModules.RCTDeviceEventEmitter().emit(name, payload)

  for (const { object, property } of missingHermesApis)
    delete (object ? globals[object] : globals.Array.prototype)[property]

  Object.assign(context, createTimers(timerController.signal), {
    TextEncoder,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    // React Native passes uncaught exceptions, render errors and `console.error` calls to this handler.
    RN$handleException(error) {
      failTest(error)
      return true
    },
    RN$registerCallableModule: (name, getModule) => (callableModules[name] = getModule),
    __nativeComponentRegistry__hasComponent: () => true,
    // No worklet runs, and shared values keep their initial value. The library accepts only objects of its own context.
    __workletsModuleProxy: createStub({ synchronizableGetBlocking: () => false }, () => new globals.Object()),
    __reanimatedModuleProxy: createStub({ getStaticFeatureFlag: (name) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES' }),
    nativeFabricUIManager: createStub(viewTree.uiManager),
    nativeModuleProxy: {
      ...createStubs(createTurboModules()),
      NativeDOMCxx: createStub(viewTree.measurements),
      // A flag whose function returns null has its default value.
      NativeReactNativeFeatureFlagsCxx: createStub({}, () => null),
      WebSocketModule: createStub(createWebSocketModule(standInOrigin, emitDeviceEvent))
    },
    expo: {
      EventEmitter: ExpoEventEmitter,
      NativeModule: ExpoEventEmitter,
      SharedObject: ExpoEventEmitter,
      SharedRef: ExpoEventEmitter,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
      modules: createStubs({
        ...createExpoModules(),
        ExpoFetchModule: createFetchModule(standInOrigin, globals.Uint8Array)
      })
    }
  })

  const bundlePath = findBundlePath(platform)
  vm.runInContext(readFileSync(bundlePath, 'utf8'), context, { filename: bundlePath, displayErrors: false })
  setImmediate(() => globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true }))

  return { viewTree, stopTimers: () => timerController.abort() }
}
