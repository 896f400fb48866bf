import type { ComponentType } from 'react'

export interface VideoPlayerProps {
  uri: string
  /** The file is damaged or the device has no decoder for it. */
  onError: () => void
}

/** Fills its parent, shows the system's controls and starts playing when mounted. */
export type VideoPlayer = ComponentType<VideoPlayerProps>
