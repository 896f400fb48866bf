import { millisecondsInSecond } from 'date-fns/constants'
import { createStore, type StoreApi } from 'zustand'

import { type Recording, RECORDING_BITS_PER_SECOND } from '@/adapters/audio-recorder'
import type { TemporaryFile } from '@/adapters/file-storage'
import type { MediaAdapters } from '@/adapters/media'

import { MAX_SIZE_BYTES } from '../utils/media-type'

const LEVEL_COUNT = 48
const SAMPLE_INTERVAL_MS = 100
const QUIETEST_DECIBELS = -50
const BITS_PER_BYTE = 8
/** The remainder covers the container and an encoder that exceeds its target bit rate. */
const USABLE_SIZE_FRACTION = 0.85

const MIN_RECORDING_MS = 700
export const MAX_RECORDING_MS =
  ((MAX_SIZE_BYTES.audio * USABLE_SIZE_FRACTION * BITS_PER_BYTE) / RECORDING_BITS_PER_SECOND) * millisecondsInSecond

interface RecordingState {
  /** `held` ends on release. `locked` continues hands-free. `stopped` awaits the choice to send or delete. */
  status: 'idle' | 'held' | 'locked' | 'stopped'
  durationMs: number
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[]
}

export interface RecordingStore extends StoreApi<RecordingState> {
  /** Resolves with false if the microphone permission is denied. */
  startRecording(): Promise<boolean>
  lockRecording(): void
  stopRecording(): void
  /** Resolves with null if the recording is shorter than `MIN_RECORDING_MS`. */
  finishRecording(): Promise<TemporaryFile | null>
  discardRecording(): Promise<void>
}

const IDLE_STATE: RecordingState = { status: 'idle', durationMs: 0, levels: Array<number>(LEVEL_COUNT).fill(0) }

export function createRecordingStore(adapters: Pick<MediaAdapters, 'audioRecorder' | 'fileStorage'>): RecordingStore {
  const { audioRecorder, fileStorage } = adapters
  const store = createStore<RecordingState>(() => IDLE_STATE)
  let pendingRecording: Promise<Recording | null> | null = null
  let stoppedFile: Promise<TemporaryFile | null> | null = null
  let sampleTimer: ReturnType<typeof setInterval> | undefined

  function sampleRecording(recording: Recording): void {
    const { durationMs, levelDecibels } = recording.getStatus()
    const level = Math.min(1, Math.max(0, 1 - levelDecibels / QUIETEST_DECIBELS))
    store.setState(({ levels }) => ({ durationMs, levels: [...levels.slice(1), level] }))
    if (durationMs >= MAX_RECORDING_MS) stopRecording()
  }

  async function startRecording(): Promise<boolean> {
    if (store.getState().status !== 'idle') return true
    store.setState({ status: 'held' })
    const start = audioRecorder
      .requestPermission()
      .then((isGranted) => (isGranted ? audioRecorder.startRecording() : null))
    pendingRecording = start
    let recording: Recording | null = null
    try {
      recording = await start
      return recording !== null
    } finally {
      // Otherwise the recording was stopped while the microphone was starting.
      if (pendingRecording === start) {
        if (recording === null) resetRecording()
        else sampleTimer = setInterval(sampleRecording, SAMPLE_INTERVAL_MS, recording)
      }
    }
  }

  function lockRecording(): void {
    if (store.getState().status === 'held') store.setState({ status: 'locked' })
  }

  function stopRecording(): void {
    if (pendingRecording === null) return
    clearInterval(sampleTimer)
    stoppedFile = pendingRecording.then((recording) => recording?.stopRecording() ?? null)
    pendingRecording = null
    store.setState({ status: 'stopped' })
  }

  function resetRecording(): void {
    pendingRecording = null
    stoppedFile = null
    store.setState(IDLE_STATE)
  }

  /** Resolves with the recorded file, or deletes it and resolves with null if it is shorter than `minDurationMs`. */
  async function takeFile(minDurationMs: number): Promise<TemporaryFile | null> {
    stopRecording()
    const pendingFile = stoppedFile
    resetRecording()
    const file = await pendingFile
    if (file === null || (file.durationMs ?? 0) >= minDurationMs) return file
    await fileStorage.deleteTemporaryFile(file.uri)
    return null
  }

  return {
    ...store,
    startRecording,
    lockRecording,
    stopRecording,
    finishRecording: () => takeFile(MIN_RECORDING_MS),
    discardRecording: async () => {
      await takeFile(Infinity)
    }
  }
}
