import type { TemporaryFile } from './file-storage'

/** Recordings are AAC in an M4A container. */
export const RECORDING_MIME = 'audio/mp4'
export const RECORDING_BITS_PER_SECOND = 64_000

export interface RecordingStatus {
  durationMs: number
  /** The input level in dBFS: 0 is the maximum and -160 is silence. */
  levelDecibels: number
}

export interface Recording {
  getStatus(): RecordingStatus
  /** Releases the microphone. Call it once. */
  stopRecording(): Promise<TemporaryFile>
}

export interface AudioRecorder {
  requestPermission(): Promise<boolean>
  startRecording(): Promise<Recording>
}
