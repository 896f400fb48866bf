import { RECORDING_BITS_PER_SECOND } from '@/adapters/audio-recorder'
import { createFakeMediaAdapters } from '@/test/fakes/media'

import { createRecordingStore } from './recording-store'

function setUpRecording() {
  const adapters = createFakeMediaAdapters()
  const saveFile = jest.fn().mockResolvedValue(undefined)
  return { ...adapters, saveFile, store: createRecordingStore(adapters, saveFile) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('recording store', () => {
  it('stays idle when the microphone permission is denied', async () => {
    const { store, audioRecorder } = setUpRecording()
    audioRecorder.isPermissionGranted = false

    expect(await store.startRecording()).toBe(false)
    expect(store.getState().status).toBe('idle')
  })

  it('stops before the file reaches 16 MB and keeps it', async () => {
    const { store, audioRecorder, saveFile } = setUpRecording()
    await store.startRecording()

    audioRecorder.durationMs = ((15_000_000 * 8) / RECORDING_BITS_PER_SECOND) * 1000
    await jest.advanceTimersByTimeAsync(100)

    expect(audioRecorder.isRecording).toBe(false)
    expect(saveFile).toHaveBeenCalledWith(expect.objectContaining({ durationMs: audioRecorder.durationMs }))
  })

  it('saves the levels that it measured as the waveform', async () => {
    const { store, saveFile } = setUpRecording()
    await store.startRecording()
    await jest.advanceTimersByTimeAsync(300)

    await store.stopRecording()

    expect(saveFile).toHaveBeenCalledWith(expect.objectContaining({ waveform: [60, 60, 60] }))
  })

  it('does not save a recording of 300 ms', async () => {
    const { store, audioRecorder, saveFile } = setUpRecording()
    audioRecorder.durationMs = 300
    await store.startRecording()

    await store.stopRecording()

    expect(saveFile).not.toHaveBeenCalled()
  })

  it('saves once when it is stopped twice', async () => {
    const { store, saveFile } = setUpRecording()
    await store.startRecording()

    await Promise.all([store.stopRecording(), store.stopRecording()])

    expect(saveFile).toHaveBeenCalledTimes(1)
  })

  it('deletes the file of a discarded recording', async () => {
    const { store, fileStorage } = setUpRecording()
    await store.startRecording()

    await store.discardRecording()

    expect(fileStorage.listPaths()).toEqual([])
  })

  it('releases the microphone when discarded before the recording has started', async () => {
    const { store, audioRecorder } = setUpRecording()

    await Promise.all([store.startRecording(), store.discardRecording()])

    expect(audioRecorder.isRecording).toBe(false)
    expect(jest.getTimerCount()).toBe(0)
  })
})
