import { useFocusEffect } from '@react-navigation/native'
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react'

import type { MediaSource } from '../../schemas/media.schema'
import { playbackStore } from '../../store/playback-store'
import { MediaViewer } from './media-viewer'

type OpenViewer = (source: MediaSource) => void

const OpenViewerContext = createContext<OpenViewer | null>(null)

/** Returns null outside a provider, such as in the preview of a template. */
export function useOpenViewer(): OpenViewer | null {
  return useContext(OpenViewerContext)
}

function stopPlaybackOnBlur(): () => void {
  return () => playbackStore.stopPlayback()
}

interface MediaViewerProviderProps {
  /** Returns the screen's media in display order. The viewer swipes through its photos and videos. */
  getSources: () => MediaSource[]
  children: ReactNode
}

/** Gives a screen the full-screen viewer, and stops audio playback when the screen loses focus. */
export function MediaViewerProvider({ getSources, children }: MediaViewerProviderProps): ReactElement {
  const [openedSource, setOpenedSource] = useState<MediaSource | null>(null)
  useFocusEffect(stopPlaybackOnBlur)

  return (
    <OpenViewerContext value={setOpenedSource}>
      {children}
      {openedSource && (
        <MediaViewer openedSource={openedSource} getSources={getSources} onClose={() => setOpenedSource(null)} />
      )}
    </OpenViewerContext>
  )
}
