import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useStore } from 'zustand'

import { useAdapters } from '@/context/adapters-context'
import { reportError } from '@/lib/error-reporter'
import { isApiError } from '@/lib/network/api-error'

import { getSourceKey, type MediaSource } from '../schemas/media.schema'
import { type ClipState, INITIAL_CLIP_STATE, playbackStore } from '../store/playback-store'
import { useAccountFiles } from './use-account-files'

export interface AudioClipControls extends ClipState {
  rate: number
  isDeleted: boolean
  togglePlayback: () => void
  /** Shows `positionMs` as the position until `seekTo` is called, without moving the playback. */
  previewSeek: (positionMs: number) => void
  seekTo: (positionMs: number) => void
  cycleRate: () => void
}

export function useAudioClip(source: MediaSource): AudioClipControls {
  const { audioPlayer } = useAdapters().media
  const files = useAccountFiles()
  // A finished upload replaces `source` with the site's copy, while the clip may still be playing.
  const [clipKey] = useState(getSourceKey(source))
  const clip = useStore(playbackStore, (state): ClipState => (state.clipKey === clipKey ? state : INITIAL_CLIP_STATE))
  const [previewPositionMs, setPreviewPositionMs] = useState<number | null>(null)
  const rate = useStore(playbackStore, (state) => state.rate)
  const { mutate: playClip, error } = useMutation({
    mutationFn: () =>
      playbackStore.playClip(clipKey, async (listener) =>
        audioPlayer.loadClip(await files.getFileUri(source), listener)
      )
  })

  function seekTo(positionMs: number): void {
    setPreviewPositionMs(null)
    playbackStore.seekClip(clipKey, positionMs).catch(reportError)
  }

  return {
    rate,
    status: clip.status,
    positionMs: previewPositionMs ?? clip.positionMs,
    durationMs: clip.durationMs > 0 ? clip.durationMs : (source.durationMs ?? 0),
    isDeleted: isApiError(error, 'not_found'),
    togglePlayback: () => (clip.status === 'paused' ? playClip() : playbackStore.pauseClip()),
    previewSeek: setPreviewPositionMs,
    seekTo,
    cycleRate: () => playbackStore.cycleRate()
  }
}
