import { useState } from 'react'

import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import type { TimelineItem } from '@/features/outbox/utils/timeline'

import { type AlbumsByKey, findAlbums, isAlbumPhoto, isPhotoCovered, MAX_TILE_COUNT } from '../utils/albums'

interface Albums {
  /** One item per row. An album is represented by its first photo. */
  rows: TimelineItem[]
  albumsByKey: AlbumsByKey
  /** Splits `album` into albums in which every photo has a tile. */
  expandAlbum: (album: TimelineMessage[]) => void
}

/**
 * Groups photos into albums. The photo after a gap starts one for good, because a page that added photos before it
 * would replace the row that the list holds still. So do the first unread photo and a covered jump target.
 */
export function useAlbums(
  items: TimelineItem[],
  dividerKey: string | undefined,
  targetKey: string | undefined
): Albums {
  const [startKeys, setStartKeys] = useState<ReadonlySet<string>>(new Set())
  const albumsByKey = findAlbums(items, startKeys)

  function startAlbumsAt(photos: TimelineItem[]): void {
    setStartKeys((keys) => new Set([...keys, ...photos.map(({ key }) => key)]))
  }

  function expandAlbum(album: TimelineMessage[]): void {
    startAlbumsAt(album.filter((_photo, index) => index % MAX_TILE_COUNT === 0))
  }

  const newStarts = items.filter((item, index) => {
    if (!isAlbumPhoto(item) || startKeys.has(item.key)) return false
    const isCoveredTarget = item.key === targetKey && isPhotoCovered(albumsByKey.get(item.key) ?? [], item.key)
    return items[index - 1]?.type === 'gap' || item.key === dividerKey || isCoveredTarget
  })
  if (newStarts.length > 0) startAlbumsAt(newStarts)

  const rows = items.filter((item) => (albumsByKey.get(item.key)?.[0] ?? item) === item)
  return { rows, albumsByKey, expandAlbum }
}
