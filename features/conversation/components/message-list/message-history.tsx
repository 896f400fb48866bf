import type { FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useRef, useState } from 'react'
import { View } from 'react-native'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { MediaViewerProvider } from '@/features/media/components/viewer/media-viewer-provider'
import type { MediaSource } from '@/features/media/schemas/media.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'
import { playHaptic } from '@/lib/haptics'

import { useMessageJump } from '../../hooks/use-message-jump'
import { useMessageQueued } from '../../hooks/use-message-queued'
import type { MessageRowData } from '../../utils/message-rows'
import { findFirstUnreadMessage } from '../../utils/unread-messages'
import { MessageActionSheet } from '../message-actions/message-action-sheet'
import { HistoryPlaceholder } from './history-placeholder'
import { HistoryStatus } from './history-status'
import { MessageList } from './message-list'
import { ScrollToLatestButton } from './scroll-to-latest-button'

interface MessageHistoryProps {
  chat: Chat
  latestTimeline: Timeline
  isWindowExpired: boolean
  onReply: (message: TimelineMessage) => void
}

export function MessageHistory({ chat, latestTimeline, isWindowExpired, onReply }: MessageHistoryProps): ReactElement {
  const listRef = useRef<FlashListRef<MessageRowData>>(null)
  const jump = useMessageJump(chat.id, latestTimeline)
  const { timeline } = jump
  // Opening the chat marks it read, so the divider uses the unread state from before that.
  const [unreadState, setUnreadState] = useState({ unreadCount: chat.unreadCount, lastInboundAt: chat.lastInboundAt })
  const [selectedMessageKey, setSelectedMessageKey] = useState<string | null>(null)

  const contactName = getContactName(chat.contact)
  const selectedMessage = timeline.messages.find(({ key }) => key === selectedMessageKey)

  function openActions(message: TimelineMessage): void {
    playHaptic('impact')
    setSelectedMessageKey(message.key)
  }

  function getMediaSources(): MediaSource[] {
    return timeline.messages.flatMap((message) => message.media ?? message.attachment ?? [])
  }

  function scrollToLatest(): void {
    jump.showLatestTimeline()
    if (jump.aroundMessageId === undefined) listRef.current?.scrollToEnd({ animated: true })
  }

  useMessageQueued(chat.id, () => {
    setUnreadState({ ...unreadState, unreadCount: 0 })
    scrollToLatest()
  })

  if (timeline.messages.length === 0) return <HistoryPlaceholder timeline={timeline} contactName={contactName} />

  return (
    <View className='flex-1'>
      <MediaViewerProvider getSources={getMediaSources}>
        <MessageList
          key={jump.aroundMessageId}
          listRef={listRef}
          timeline={timeline}
          rowProps={{
            contactName,
            isWindowExpired,
            onReply,
            onOpenActions: openActions,
            onQuotePress: jump.jumpToMessage
          }}
          firstUnreadMessageId={findFirstUnreadMessage(latestTimeline.messages, unreadState)?.id}
          unreadCount={unreadState.unreadCount}
          targetMessageId={jump.targetMessageId}
          selectedMessageKey={selectedMessageKey}
          scrollButton={<ScrollToLatestButton latestMessages={latestTimeline.messages} onPress={scrollToLatest} />}
        />
      </MediaViewerProvider>
      <HistoryStatus timeline={timeline} isLoadingTarget={jump.isLoadingTarget} />
      {selectedMessage && (
        <MessageActionSheet
          message={selectedMessage}
          contactName={contactName}
          isWindowExpired={isWindowExpired}
          onReply={onReply}
          onClose={() => setSelectedMessageKey(null)}
        />
      )}
    </View>
  )
}
