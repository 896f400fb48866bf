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

// Jest has no layout engine, so FlashList is given a viewport that holds 30 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 900 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 30 })
  }
})
