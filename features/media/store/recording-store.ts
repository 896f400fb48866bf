import { millisecondsInSecond } from 'date-fns/constants'
import { createStore, type StoreApi } from 'zustand'

import { type Recording, RECORDING_BITS_PER_SECOND } from '@/adapters/audio-recorder'
import type { TemporaryFile } from '@/adapters/file-storage'
import type { MediaAdapters } from '@/adapters/media'
import { reportError } from '@/lib/error-reporter'

import { MAX_SIZE_BYTES } from '../utils/media-type'
import { createWaveform } from '../utils/waveform'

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
  /** `held` ends on release. `locked` continues hands-free. `saving` lasts until `saveFile` has settled. */
  status: 'idle' | 'held' | 'locked' | 'saving'
  durationMs: number
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[]
}

interface StopCallbacks {
  /** Called after `saveFile` and before the status returns to `idle`. */
  onSaved?: () => void
  /** Called instead of `saveFile` for a recording shorter than `MIN_RECORDING_MS`, which is deleted. */
  onTooShort?: () => void
}

export interface RecordingStore extends StoreApi<RecordingState> {
  /** Resolves with false if the microphone permission is denied. */
  startRecording(): Promise<boolean>
  lockRecording(): void
  /** Passes the recording in progress, if there is one, to `saveFile`. */
  stopRecording(callbacks?: StopCallbacks): Promise<void>
  discardRecording(): Promise<void>
}

const IDLE_STATE: RecordingState = { status: 'idle', durationMs: 0, levels: Array<number>(LEVEL_COUNT).fill(0) }

export function createRecordingStore(
  adapters: Pick<MediaAdapters, 'audioRecorder' | 'fileStorage'>,
  saveFile: (file: TemporaryFile) => Promise<void>
): RecordingStore {
  const { audioRecorder, fileStorage } = adapters
  const store = createStore<RecordingState>(() => IDLE_STATE)
  let pendingRecording: Promise<Recording | null> | null = null
  let sampleTimer: ReturnType<typeof setInterval> | undefined
  let recordedLevels: number[] = []

  function sampleRecording(recording: Recording): void {
    const { durationMs, levelDecibels } = recording.getStatus()
    const level = Math.min(1, Math.max(0, 1 - levelDecibels / QUIETEST_DECIBELS))
    recordedLevels.push(level)
    store.setState(({ levels }) => ({ durationMs, levels: [...levels.slice(1), level] }))
    if (durationMs >= MAX_RECORDING_MS) stopRecording().catch(reportError)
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

  function resetRecording(): void {
    pendingRecording = null
    recordedLevels = []
    store.setState(IDLE_STATE)
  }

  /** Resolves with the recorded file, or null if the microphone did not start. */
  async function releaseMicrophone(): Promise<TemporaryFile | null> {
    clearInterval(sampleTimer)
    const start = pendingRecording
    pendingRecording = null
    return (await start)?.stopRecording() ?? null
  }

  async function stopRecording({ onSaved, onTooShort }: StopCallbacks = {}): Promise<void> {
    if (pendingRecording === null) return
    store.setState({ status: 'saving' })
    try {
      const file = await releaseMicrophone()
      if (file === null) return
      if ((file.durationMs ?? 0) >= MIN_RECORDING_MS) {
        await saveFile({ ...file, waveform: createWaveform(recordedLevels) })
        onSaved?.()
      } else {
        await fileStorage.deleteTemporaryFile(file.uri)
        onTooShort?.()
      }
    } finally {
      resetRecording()
    }
  }

  async function discardRecording(): Promise<void> {
    if (pendingRecording === null) return
    const pendingFile = releaseMicrophone()
    resetRecording()
    const file = await pendingFile
    if (file !== null) await fileStorage.deleteTemporaryFile(file.uri)
  }

  return { ...store, startRecording, lockRecording, stopRecording, discardRecording }
}
