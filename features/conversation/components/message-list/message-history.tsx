import type { FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useRef, useState } from 'react'
import { View } from 'react-native'

import { ChatAiContext, useChatAi } from '@/features/chat-ai/components/chat-ai-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { MediaViewerProvider } from '@/features/media/components/viewer/media-viewer-provider'
import type { MediaSource } from '@/features/media/schemas/media.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'
import { playHaptic } from '@/lib/ui/haptics'

import { useMessageJump } from '../../hooks/use-message-jump'
import { useMessageQueued } from '../../hooks/use-message-queued'
import { useUnreadDivider } from '../../hooks/use-unread-divider'
import type { TimelineRow } from '../../utils/message-rows'
import { MessageActionSheet } from '../message-actions/message-action-sheet'
import { HistoryPlaceholder } from './history-placeholder'
import { HistoryStatus } from './history-status'
import { MessageList } from './message-list'
import { ScrollToLatestButton } from './scroll-to-latest-button'

/** A list at its end already shows about this many unread messages. */
const VISIBLE_UNREAD_COUNT = 3

interface MessageHistoryProps {
  chat: Chat
  timeline: Timeline
  isWindowExpired: boolean
  onReply: (message: TimelineMessage) => void
}

export function MessageHistory({ chat, timeline, isWindowExpired, onReply }: MessageHistoryProps): ReactElement {
  const listRef = useRef<FlashListRef<TimelineRow>>(null)
  const jump = useMessageJump(chat.id, timeline.messages)
  const divider = useUnreadDivider(chat, timeline)
  const [hasManyUnread] = useState(divider.count > VISIBLE_UNREAD_COUNT)
  const [shouldStartAtUnread, setShouldStartAtUnread] = useState(true)
  const chatAi = useChatAi()
  const [selectedMessageKey, setSelectedMessageKey] = useState<string | null>(null)

  const contactName = getContactName(chat.contact)
  const selectedMessage = timeline.messages.find(({ key }) => key === selectedMessageKey)
  // The list takes its position when it mounts, and the first unread message may be loaded after that.
  const listKey = hasManyUnread ? divider.messageId : undefined

  function openActions(message: TimelineMessage): void {
    playHaptic('impact')
    setSelectedMessageKey(message.key)
  }

  function getMediaSources(): MediaSource[] {
    return timeline.messages.flatMap((message) => message.media ?? message.attachment ?? [])
  }

  function scrollToLatest(): void {
    setShouldStartAtUnread(false)
    jump.clearTarget()
    listRef.current?.scrollToEnd({ animated: true })
  }

  useMessageQueued(chat.id, () => {
    divider.hideDivider()
    scrollToLatest()
  })

  if (timeline.messages.length === 0) return <HistoryPlaceholder timeline={timeline} contactName={contactName} />

  return (
    <View className='flex-1'>
      <MediaViewerProvider getSources={getMediaSources}>
        <ChatAiContext value={chatAi && { ...chatAi, messages: timeline.messages }}>
          <MessageList
            key={listKey}
            listRef={listRef}
            chatId={chat.id}
            timeline={timeline}
            rowProps={{
              contactName,
              isWindowExpired,
              isTranslating: chatAi?.isTranslating ?? false,
              onReply,
              onOpenActions: openActions,
              onQuotePress: jump.jumpToMessage
            }}
            firstUnreadMessageId={divider.count > 0 ? divider.messageId : undefined}
            unreadCount={divider.count}
            shouldStartAtUnread={shouldStartAtUnread}
            targetMessageId={jump.targetMessageId}
            selectedMessageKey={selectedMessageKey}
            scrollButton={<ScrollToLatestButton latestMessages={timeline.messages} onPress={scrollToLatest} />}
          />
        </ChatAiContext>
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
