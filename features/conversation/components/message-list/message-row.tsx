import type { ReactElement } from 'react'
import { View } from 'react-native'

import { AlbumAiChips, MessageAiChips } from '@/features/chat-ai/components/message-ai-chips'
import { MessageTranslation } from '@/features/chat-ai/components/message-translation'
import { EventLine } from '@/features/messages/components/event-line'
import { MessageBubble } from '@/features/messages/components/message-bubble'
import { ReactionPill } from '@/features/messages/components/reaction-pill'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useOutbox, useUploadProgress } from '@/features/outbox/hooks/use-outbox'
import { reportError } from '@/lib/error-reporter'

import { MAX_TILE_COUNT } from '../../utils/albums'
import { getTranslatableText, isQuotable } from '../../utils/message-actions'
import type { RowGrouping } from '../../utils/message-rows'
import { FailureNotice } from '../message-actions/failure-notice'
import { AlbumBubble } from './album-bubble'
import { BubbleColumn } from './bubble-column'
import { DaySeparator } from './day-separator'
import { MessagePressable } from './message-pressable'
import { SwipeToReply } from './swipe-to-reply'
import { UnreadDivider } from './unread-divider'

/** The props that every row of a chat has in common. */
export interface SharedRowProps {
  contactName: string
  isWindowExpired: boolean
  isTranslating: boolean
  onOpenActions: (message: TimelineMessage) => void
  onReply: (message: TimelineMessage) => void
  onQuotePress: (messageId: string) => void
}

interface MessageRowProps extends RowGrouping, SharedRowProps {
  message: TimelineMessage
  /** The album that starts with `message`, if there is one. */
  album: TimelineMessage[] | undefined
  onExpandAlbum: (album: TimelineMessage[]) => void
  /** The count on the unread divider above this message; 0 for no divider. */
  unreadCount: number
  /** The target of a jump, if it is in this row. */
  highlightedKey: string | undefined
  /** The long-press overlay shows a copy of the bubble, so the original is hidden. */
  isSelected: boolean
}

export function MessageRow({
  message,
  album,
  onExpandAlbum,
  isFirstOfDay,
  isFirstInGroup,
  unreadCount,
  highlightedKey,
  isSelected,
  contactName,
  isWindowExpired,
  isTranslating,
  onOpenActions,
  onReply,
  onQuotePress
}: MessageRowProps): ReactElement {
  const outbox = useOutbox()
  const uploadProgress = useUploadProgress(message.outboxEntryId)
  const textToTranslate = isTranslating ? getTranslatableText(message) : null
  const hasTranslation = textToTranslate !== null

  function openActions(): void {
    onOpenActions(message)
  }

  const dividers = (
    <>
      {isFirstOfDay && <DaySeparator timestamp={message.createdAt} />}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
    </>
  )

  if (message.type === 'event') {
    return (
      <View className='px-3'>
        {dividers}
        <EventLine message={message} />
      </View>
    )
  }

  return (
    <View className='px-3'>
      {dividers}
      <View
        className={isFirstInGroup || unreadCount > 0 ? 'mt-2' : 'mt-0.5'}
        style={{ opacity: isSelected && !album ? 0 : 1 }}
      >
        {highlightedKey !== undefined && (
          <View testID='message-highlight' className='absolute -inset-x-3 -inset-y-1 bg-action-fill/25' />
        )}
        {album ? (
          <BubbleColumn message={message}>
            <AlbumBubble
              firstPhoto={message}
              album={album}
              contactName={contactName}
              isFirstInGroup={isFirstInGroup}
              highlightedKey={highlightedKey}
              onOpenActions={onOpenActions}
              onExpand={onExpandAlbum}
            />
          </BubbleColumn>
        ) : (
          <SwipeToReply isEnabled={!isWindowExpired && isQuotable(message)} onReply={() => onReply(message)}>
            <BubbleColumn message={message}>
              <MessagePressable message={message} hasTranslation={hasTranslation} onOpenActions={openActions}>
                <MessageBubble
                  message={message}
                  contactName={contactName}
                  isFirstInGroup={isFirstInGroup}
                  uploadProgress={uploadProgress}
                  onCancelUpload={() => void outbox.discardMessage(message).catch(reportError)}
                  onLongPress={openActions}
                  onQuotePress={onQuotePress}
                  translation={hasTranslation && <MessageTranslation chatId={message.chatId} text={textToTranslate} />}
                />
              </MessagePressable>
              {message.reactions.length > 0 && <ReactionPill reactions={message.reactions} />}
            </BubbleColumn>
          </SwipeToReply>
        )}
      </View>
      {album ? <AlbumAiChips photos={album.slice(0, MAX_TILE_COUNT)} /> : <MessageAiChips message={message} />}
      {message.status === 'failed' && (
        <FailureNotice key={message.key} message={message} isWindowExpired={isWindowExpired} />
      )}
    </View>
  )
}
