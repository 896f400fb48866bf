// Libraries that product code imports directly. Every other native library is behind an adapter with a fake.

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: jest.requireActual('../helpers/app-state').fakeAppState
}))

// The test renderer creates no native views, and the bottom sheet needs the native handle of its scroll view.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => {
  const handlesByInstance = new WeakMap<object, number>()
  let lastHandle = 0
  return {
    ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
    findNodeHandle(instance: object | number | null) {
      if (typeof instance !== 'object' || instance === null) return instance
      if (!handlesByInstance.has(instance)) handlesByInstance.set(instance, ++lastHandle)
      return handlesByInstance.get(instance)
    }
  }
})

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
)
