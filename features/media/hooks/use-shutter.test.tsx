import { QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'

import { AdaptersContext } from '@/context/adapters-context'
import { createQueryClient } from '@/lib/network/react-query'
import { createFakeFileStorage } from '@/test/fakes/file-storage'

import { useShutter } from './use-shutter'

it('deletes a video that ends because the camera was closed', async () => {
  const fileStorage = createFakeFileStorage()
  const queryClient = createQueryClient()
  const wrapper = ({ children }) => (
    <AdaptersContext value={{ media: { fileStorage } }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AdaptersContext>
  )
  let finishVideo
  const cameraRef = { current: { recordVideo: () => new Promise((resolve) => (finishVideo = resolve)) } }
  const onCapture = jest.fn()
  const { result, unmount } = renderHook(
    () => useShutter(cameraRef, { mode: 'video', maxVideoBytes: 1000 }, onCapture),
    { wrapper }
  )
  await act(async () => result.current.pressShutter())
  await waitFor(() => expect(result.current.isCapturing).toBe(true))

  unmount()
  cameraRef.current = null
  finishVideo(fileStorage.createTemporaryFile())

  await waitFor(() => expect(fileStorage.listPaths()).toEqual([]))
  expect(onCapture).not.toHaveBeenCalled()
})
