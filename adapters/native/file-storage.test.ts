import { nativeFileStorage } from './file-storage'

jest.mock('expo-file-system', () => ({
  Paths: { join: (...segments) => segments.join('/') },
  Directory: class {
    exists = false
    list() {
      throw new Error('The directory does not exist')
    }
  }
}))

it('lists no subdirectories of a missing directory', async () => {
  expect(await nativeFileStorage.listSubdirectories('cache/accounts/1')).toEqual([])
})
