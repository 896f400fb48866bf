import { millisecondsInSecond } from 'date-fns/constants'

import type { AudioClip, AudioPlayer, PlaybackListener } from '@/adapters/audio-player'

async function loadClip(uri: string, listener: PlaybackListener): Promise<AudioClip> {
  const audio = new Audio(uri)
  const subscription = new AbortController()
  const { signal } = subscription

  function reportProgress(): void {
    listener.onProgress({
      isPlaying: !audio.paused,
      positionMs: audio.currentTime * millisecondsInSecond,
      durationMs: Number.isFinite(audio.duration) ? audio.duration * millisecondsInSecond : 0
    })
  }

  function reportPlayFailure(error: DOMException): void {
    // pause() rejects a pending play() with AbortError.
    if (error.name !== 'AbortError' && !signal.aborted) listener.onError()
  }

  audio.addEventListener('timeupdate', reportProgress, { signal })
  audio.addEventListener('ended', listener.onEnd, { signal })
  audio.addEventListener('error', listener.onError, { signal })

  return {
    play: () => void audio.play().catch(reportPlayFailure),
    pause: () => audio.pause(),
    seekTo: async (positionMs) => {
      audio.currentTime = positionMs / millisecondsInSecond
    },
    setRate: (rate) => {
      audio.playbackRate = rate
    },
    release: () => {
      subscription.abort()
      audio.pause()
    }
  }
}

export const previewAudioPlayer: AudioPlayer = { loadClip }
