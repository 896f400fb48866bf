import { useFocusEffect } from '@react-navigation/native'
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react'

import { getSourceKey, isLocalFile, type MediaSource } from '../../schemas/media.schema'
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

export interface ViewerItem {
  /** Stays the same when an upload replaces `source` with the site's copy. */
  key: string
  source: MediaSource
}

interface ItemViewerProps {
  openedSource: MediaSource
  items: ViewerItem[]
  onClose: () => void
}

/** Follows a pending item to the site's copy, because the local file is deleted once its message is sent. */
function ItemViewer({ openedSource, items, onClose }: ItemViewerProps): ReactElement {
  const [initialItems] = useState(items)

  function findReplacement(source: MediaSource): MediaSource | undefined {
    if (!isLocalFile(source)) return undefined
    const initialItem = initialItems.find((item) => getSourceKey(item.source) === getSourceKey(source))
    return items.find(({ key }) => key === initialItem?.key)?.source
  }

  return (
    <MediaViewer
      openedSource={openedSource}
      getSources={() => initialItems.map(({ source }) => source)}
      findReplacement={findReplacement}
      onClose={onClose}
    />
  )
}

interface MediaViewerProviderProps {
  /** Returns the screen's media in display order. The viewer swipes through its photos and videos. */
  getItems: () => ViewerItem[]
  children: ReactNode
}

/** Gives a screen the full-screen viewer, and stops audio playback when the screen loses focus. */
export function MediaViewerProvider({ getItems, children }: MediaViewerProviderProps): ReactElement {
  const [openedSource, setOpenedSource] = useState<MediaSource | null>(null)
  useFocusEffect(stopPlaybackOnBlur)

  return (
    <OpenViewerContext value={setOpenedSource}>
      {children}
      {openedSource && (
        <ItemViewer openedSource={openedSource} items={getItems()} onClose={() => setOpenedSource(null)} />
      )}
    </OpenViewerContext>
  )
}
