import type { AudioPlayer, PlaybackListener } from '@/adapters/audio-player'
import type { AudioRecorder } from '@/adapters/audio-recorder'

import type { FakeFileStorage } from './file-storage'

interface FakeClip {
  uri: string
  listener: PlaybackListener
  isPlaying: boolean
  isReleased: boolean
  positionMs: number
  rate: number
}

export function createFakeAudioPlayer(): AudioPlayer & { clips: FakeClip[] } {
  const clips: FakeClip[] = []
  return {
    clips,
    async loadClip(uri, listener) {
      const clip = { uri, listener, isPlaying: false, isReleased: false, positionMs: 0, rate: 1 }
      const updateClip = (changes: Partial<FakeClip>) => void Object.assign(clip, changes)
      clips.push(clip)
      return {
        play: () => updateClip({ isPlaying: true }),
        pause: () => updateClip({ isPlaying: false }),
        seekTo: async (positionMs) => updateClip({ positionMs }),
        setRate: (rate) => updateClip({ rate }),
        release: () => updateClip({ isPlaying: false, isReleased: true })
      }
    }
  }
}

interface FakeAudioRecorder extends AudioRecorder {
  isPermissionGranted: boolean
  isRecording: boolean
  /** The duration that the current recording reports. */
  durationMs: number
}

export function createFakeAudioRecorder(fileStorage: FakeFileStorage): FakeAudioRecorder {
  const recorder: FakeAudioRecorder = {
    isPermissionGranted: true,
    isRecording: false,
    durationMs: 3000,
    requestPermission: async () => recorder.isPermissionGranted,
    async startRecording() {
      recorder.isRecording = true
      return {
        getStatus: () => ({ durationMs: recorder.durationMs, levelDecibels: -20 }),
        async stopRecording() {
          recorder.isRecording = false
          return fileStorage.createTemporaryFile({ durationMs: recorder.durationMs })
        }
      }
    }
  }
  return recorder
}
