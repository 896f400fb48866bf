interface PlaybackProgress {
  isPlaying: boolean
  positionMs: number
  /** 0 until the player has read the file's metadata. */
  durationMs: number
}

export interface PlaybackListener {
  onProgress: (progress: PlaybackProgress) => void
  onEnd: () => void
  /** The file is damaged or the device has no decoder for it. */
  onError: () => void
}

export interface AudioClip {
  play(): void
  pause(): void
  seekTo(positionMs: number): Promise<void>
  setRate(rate: number): void
  release(): void
}

export interface AudioPlayer {
  loadClip(uri: string, listener: PlaybackListener): Promise<AudioClip>
}
