import { millisecondsInSecond } from 'date-fns/constants'
import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio'

import type { AudioClip, AudioPlayer, PlaybackListener } from '../audio-player'

const PROGRESS_INTERVAL_MS = 100

/** iOS resets every field that a call to `setAudioModeAsync` omits, so each call includes these. */
export const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' } as const

function reportStatus(status: AudioStatus, listener: PlaybackListener): void {
  if (status.error) return listener.onError()
  if (status.didJustFinish) return listener.onEnd()
  // While the player loads or seeks it reports `playing: false`, although it has not been paused.
  if (!status.isLoaded || status.isBuffering) return
  listener.onProgress({
    isPlaying: status.playing,
    positionMs: status.currentTime * millisecondsInSecond,
    durationMs: status.duration * millisecondsInSecond
  })
}

async function loadClip(uri: string, listener: PlaybackListener): Promise<AudioClip> {
  await setAudioModeAsync(AUDIO_MODE)
  const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS })
  const subscription = player.addListener('playbackStatusUpdate', (status) => reportStatus(status, listener))
  player.shouldCorrectPitch = true

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionMs) => player.seekTo(positionMs / millisecondsInSecond),
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    // Releasing stops the player. pause() would deactivate the iOS audio session 100 ms later, which ends a recording
    // that has started since.
    release: () => {
      subscription.remove()
      player.remove()
      player.release()
    }
  }
}

export const nativeAudioPlayer: AudioPlayer = { loadClip }
