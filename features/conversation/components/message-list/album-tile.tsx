import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { MediaContent } from '@/features/media/components/media-content'
import { ReactionPill } from '@/features/messages/components/reaction-pill'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useOutbox, useUploadProgress } from '@/features/outbox/hooks/use-outbox'
import { useFormatter } from '@/hooks/use-formatter'
import { reportError } from '@/lib/error-reporter'

import { MAX_TILE_COUNT } from '../../utils/albums'
import { MessageActionsTarget } from './message-pressable'

interface AlbumTileProps {
  photo: TimelineMessage
  /** Counted from 1. */
  position: number
  total: number
  isHighlighted: boolean
  onOpenActions: (photo: TimelineMessage) => void
  onExpand: () => void
}

export function AlbumTile({
  photo,
  position,
  total,
  isHighlighted,
  onOpenActions,
  onExpand
}: AlbumTileProps): ReactElement {
  const { t } = useTranslation('messages')
  const { formatNumber } = useFormatter()
  const outbox = useOutbox()
  const uploadProgress = useUploadProgress(photo.outboxEntryId)
  const hiddenCount = position === MAX_TILE_COUNT ? total - position : 0

  function openActions(): void {
    onOpenActions(photo)
  }

  function cancelUpload(): void {
    outbox.discardMessage(photo).catch(reportError)
  }

  return (
    <View className='flex-1'>
      <MediaContent
        type='image'
        tileLabel={t('album.photo', { position: formatNumber(position), total: formatNumber(total) })}
        media={photo.media}
        attachment={photo.attachment}
        direction={photo.direction}
        uploadProgress={uploadProgress}
        onCancelUpload={photo.status === 'pending' && hiddenCount === 0 ? cancelUpload : undefined}
        onLongPress={openActions}
      />
      {hiddenCount > 0 && (
        <Pressable
          aria-label={t('album.showAll', { total: formatNumber(total) })}
          onPress={onExpand}
          className='absolute inset-0 items-center justify-center bg-scrim/50'
        >
          <Text variant='display' color='onFill'>{`+${formatNumber(hiddenCount)}`}</Text>
        </Pressable>
      )}
      {photo.reactions.length > 0 && (
        <View className='absolute -start-1 top-3' style={{ pointerEvents: 'none' }}>
          <ReactionPill reactions={photo.reactions} />
        </View>
      )}
      {isHighlighted && (
        <View className='absolute inset-0 border-4 border-action-fill' style={{ pointerEvents: 'none' }} />
      )}
      <MessageActionsTarget onOpenActions={openActions} />
    </View>
  )
}
