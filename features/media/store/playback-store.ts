import { createStore, type StoreApi } from 'zustand'

import type { AudioClip, PlaybackListener } from '@/adapters/audio-player'

const NEXT_RATE = { 1: 1.5, 1.5: 2, 2: 1 } as const
type PlaybackRate = keyof typeof NEXT_RATE

export interface ClipState {
  status: 'paused' | 'loading' | 'playing' | 'unplayable'
  positionMs: number
  /** 0 until the clip has loaded. */
  durationMs: number
}

interface PlaybackState extends ClipState {
  clipKey: string | null
  rate: PlaybackRate
}

interface PlaybackStore extends StoreApi<PlaybackState> {
  /** Stops any other clip. Rejects if `loadClip` does. */
  playClip(clipKey: string, loadClip: (listener: PlaybackListener) => Promise<AudioClip>): Promise<void>
  pauseClip(): void
  seekClip(clipKey: string, positionMs: number): Promise<void>
  cycleRate(): void
  stopPlayback(): void
}

export const INITIAL_CLIP_STATE: ClipState = { status: 'paused', positionMs: 0, durationMs: 0 }

/** Holds at most one loaded clip. */
export function createPlaybackStore(): PlaybackStore {
  const store = createStore<PlaybackState>(() => ({ ...INITIAL_CLIP_STATE, clipKey: null, rate: 1 }))
  let clip: AudioClip | null = null
  let pendingLoad: Promise<AudioClip> | null = null

  function selectClip(clipKey: string | null): void {
    clip?.release()
    clip = null
    pendingLoad = null
    store.setState({ ...INITIAL_CLIP_STATE, clipKey })
  }

  const listener: PlaybackListener = {
    onProgress: ({ isPlaying, positionMs, durationMs }) =>
      store.setState({ status: isPlaying ? 'playing' : 'paused', positionMs, durationMs }),
    onEnd: () => selectClip(null),
    onError: () => {
      selectClip(store.getState().clipKey)
      store.setState({ status: 'unplayable' })
    }
  }

  function resumeClip(): void {
    if (clip === null) return
    clip.setRate(store.getState().rate)
    clip.play()
    store.setState({ status: 'playing' })
  }

  async function startClip(load: Promise<AudioClip>): Promise<void> {
    pendingLoad = load
    store.setState({ status: 'loading' })
    try {
      const loadedClip = await load
      // Another clip was selected, or playback was stopped, during the download.
      if (pendingLoad !== load) return loadedClip.release()
      clip = loadedClip
      const { positionMs } = store.getState()
      resumeClip()
      if (positionMs > 0) await loadedClip.seekTo(positionMs)
    } catch (error) {
      if (pendingLoad === load) selectClip(null)
      throw error
    }
  }

  return {
    ...store,
    async playClip(clipKey, loadClip) {
      if (clipKey !== store.getState().clipKey) selectClip(clipKey)
      if (clip === null) await startClip(loadClip(listener))
      else resumeClip()
    },
    pauseClip() {
      pendingLoad = null
      clip?.pause()
      store.setState({ status: 'paused' })
    },
    async seekClip(clipKey, positionMs) {
      if (clipKey !== store.getState().clipKey) selectClip(clipKey)
      store.setState({ positionMs })
      await clip?.seekTo(positionMs)
    },
    cycleRate() {
      store.setState(({ rate }) => ({ rate: NEXT_RATE[rate] }))
      clip?.setRate(store.getState().rate)
    },
    stopPlayback: () => selectClip(null)
  }
}

/** Shared by all screens, because the device has one audio output. */
export const playbackStore = createPlaybackStore()
