import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import { type ReactElement, useState } from 'react'

import { PhoneCountryContext } from '@/components/common/formatted-spans'
import { useChatAi } from '@/features/chat-ai/components/chat-ai-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { MediaViewerProvider, type ViewerItem } from '@/features/media/components/viewer/media-viewer-provider'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'
import { playHaptic } from '@/lib/ui/haptics'

import { useMessageJump } from '../../hooks/use-message-jump'
import { MessageActionSheet } from '../message-actions/message-action-sheet'
import { HistoryPlaceholder } from './history-placeholder'
import { TimelineView } from './timeline-view'

interface MessageHistoryProps {
  chat: Chat
  timeline: Timeline
  isWindowExpired: boolean
  onReply: (message: TimelineMessage) => void
}

/** A chat's messages, with the media viewer and the actions that they open. */
export function MessageHistory({ chat, timeline, isWindowExpired, onReply }: MessageHistoryProps): ReactElement {
  const jump = useMessageJump(chat.id, timeline.items)
  const isTranslating = useChatAi()?.isTranslating ?? false
  const [selectedMessageKey, setSelectedMessageKey] = useState<string | null>(null)

  const contactName = getContactName(chat.contact)
  const selectedMessage = selectedMessageKey && timeline.messages.find(({ key }) => key === selectedMessageKey)

  function openActions(message: TimelineMessage): void {
    playHaptic('impact')
    setSelectedMessageKey(message.key)
  }

  function getViewerItems(): ViewerItem[] {
    return timeline.messages.flatMap(({ key, media, attachment }) => {
      const source = media ?? attachment
      return source ? { key, source } : []
    })
  }

  if (timeline.messages.length === 0) return <HistoryPlaceholder timeline={timeline} contactName={contactName} />

  return (
    <PhoneCountryContext value={parsePhoneNumberFromString(chat.contact.phone ?? '')?.country}>
      <MediaViewerProvider getItems={getViewerItems}>
        <TimelineView
          chat={chat}
          timeline={timeline}
          jump={jump}
          rowProps={{
            contactName,
            isWindowExpired,
            isTranslating,
            onReply,
            onOpenActions: openActions,
            onQuotePress: jump.jumpToMessage
          }}
          selectedMessageKey={selectedMessageKey}
        />
      </MediaViewerProvider>
      {selectedMessage && (
        <MessageActionSheet
          message={selectedMessage}
          contactName={contactName}
          isWindowExpired={isWindowExpired}
          onReply={onReply}
          onClose={() => setSelectedMessageKey(null)}
        />
      )}
    </PhoneCountryContext>
  )
}
