import type { ReactElement } from 'react'
import { View } from 'react-native'

import { PictureCorner } from '@/features/media/components/picture-corner'
import { BubbleHeading, useBubbleHeading } from '@/features/messages/components/bubble-heading'
import { BubbleShell } from '@/features/messages/components/bubble-shell'
import { getBubbleMetadata, MessageMetadata } from '@/features/messages/components/message-metadata'
import { useWideContentWidth } from '@/features/messages/hooks/use-wide-content-width'
import { isHigherStatus } from '@/features/messages/utils/merge-messages'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { mergeClassNames } from '@/lib/ui/class-names'

import { MAX_TILE_COUNT } from '../../utils/albums'
import { AlbumTile } from './album-tile'

const TILE_GAP_DP = 2

interface AlbumBubbleProps {
  firstPhoto: TimelineMessage
  album: TimelineMessage[]
  contactName: string
  isFirstInGroup: boolean
  highlightedKey: string | undefined
  onOpenActions: (photo: TimelineMessage) => void
  onExpand: (album: TimelineMessage[]) => void
}

/** Consecutive photos as up to four tiles in two lines. */
export function AlbumBubble({
  firstPhoto,
  album,
  contactName,
  isFirstInGroup,
  highlightedKey,
  onOpenActions,
  onExpand
}: AlbumBubbleProps): ReactElement {
  const { hasHeading, hasAuthorName } = useBubbleHeading(firstPhoto, isFirstInGroup)
  const width = useWideContentWidth()
  const tiles = album.slice(0, MAX_TILE_COUNT)
  const lines = [tiles.slice(0, -2), tiles.slice(-2)].filter((line) => line.length > 0)
  // An album is delivered only once all of its photos are.
  const leastDeliveredPhoto = album.reduce((least, photo) =>
    isHigherStatus(photo.status, least.status) ? least : photo
  )

  return (
    <View style={{ width }}>
      <BubbleShell direction={firstPhoto.direction} className={hasHeading ? undefined : 'bg-transparent'}>
        {hasHeading && <BubbleHeading message={firstPhoto} contactName={contactName} hasAuthorName={hasAuthorName} />}
        <View
          className={mergeClassNames('overflow-hidden rounded-xl', hasHeading ? 'm-1' : 'm-0')}
          style={{ gap: TILE_GAP_DP }}
        >
          {lines.map((line, lineIndex) => (
            <View key={lineIndex} className='flex-row' style={{ gap: TILE_GAP_DP, height: Math.floor(width / 2) }}>
              {line.map((photo) => (
                <AlbumTile
                  key={photo.key}
                  photo={photo}
                  position={album.indexOf(photo) + 1}
                  total={album.length}
                  isHighlighted={photo.key === highlightedKey}
                  onOpenActions={onOpenActions}
                  onExpand={() => onExpand(album)}
                />
              ))}
            </View>
          ))}
          <PictureCorner>
            <MessageMetadata {...getBubbleMetadata(leastDeliveredPhoto)} isOverPicture />
          </PictureCorner>
        </View>
      </BubbleShell>
    </View>
  )
}
