import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import type { TimelineItem } from '@/features/outbox/utils/timeline'

import { getRowGrouping } from './message-rows'

export const MAX_TILE_COUNT = 4

/** Holds each album under the key of each of its photos. */
export type AlbumsByKey = ReadonlyMap<string, TimelineMessage[]>

/** A caption, a quote, a referral or a failure needs a bubble of its own. */
export function isAlbumPhoto(item: TimelineItem | undefined): item is TimelineMessage & { type: 'image' } {
  if (item?.type !== 'image') return false
  const { body, replyTo, referral, status, media, attachment } = item
  return !body && !replyTo && !referral && status !== 'failed' && (media ?? attachment) !== null
}

/** Groups two or more consecutive photos of one sender. A photo in `startKeys` never joins the one before it. */
export function findAlbums(items: TimelineItem[], startKeys: ReadonlySet<string>): AlbumsByKey {
  const albumsByKey = new Map<string, TimelineMessage[]>()
  items.forEach((photo, index) => {
    const previousPhoto = items[index - 1]
    if (!isAlbumPhoto(photo) || !isAlbumPhoto(previousPhoto) || startKeys.has(photo.key)) return
    if (getRowGrouping(photo, previousPhoto).isFirstInGroup || photo.isForwarded !== previousPhoto.isForwarded) return

    const album = albumsByKey.get(previousPhoto.key) ?? [previousPhoto]
    album.push(photo)
    albumsByKey.set(previousPhoto.key, album).set(photo.key, album)
  })
  return albumsByKey
}

/** Whether the photo with `key` is hidden by, or lies under, the "+3" of `album`. */
export function isPhotoCovered(album: TimelineMessage[], key: string): boolean {
  return album.length > MAX_TILE_COUNT && album.findIndex((photo) => photo.key === key) >= MAX_TILE_COUNT - 1
}

/** Returns the key of the row that shows the message with `key`. */
export function getRowKey(key: string | undefined, albumsByKey: AlbumsByKey): string | undefined {
  return key && (albumsByKey.get(key)?.[0]?.key ?? key)
}

/** Returns the items that `rows` stand for, with every photo of their albums. */
export function listRowItems(rows: TimelineItem[], albumsByKey: AlbumsByKey): TimelineItem[] {
  return rows.flatMap<TimelineItem>((row) => albumsByKey.get(row.key) ?? row)
}
