import { NativeModules } from 'react-native'

const nativeMultiSet = jest.fn((_entries, callback) => callback())

// Only the native module is replaced, so the library's own argument checks run.
NativeModules.RNCAsyncStorage = { multiSet: nativeMultiSet }
const { nativeKeyValueStorage } = jest.requireActual('./key-value-storage')

it('passes the entries to the native module', async () => {
  await nativeKeyValueStorage.multiSet([['format:version', '1']])

  expect(nativeMultiSet).toHaveBeenCalledWith([['format:version', '1']], expect.any(Function))
})

it('accepts an empty batch', async () => {
  await expect(nativeKeyValueStorage.multiSet([])).resolves.toBeUndefined()
})
