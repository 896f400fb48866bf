import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { BarToastSlot, showToast } from '@/components/ui/toast'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { getContactName } from '@/features/contacts/utils/contact-name'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useClock } from '@/hooks/use-clock'
import { useClockOffsetMs } from '@/hooks/use-clock-offset'
import { isolateHandle } from '@/i18n/bidi'

import { useForward } from '../hooks/use-forward'
import { getRecipientRestriction, MAX_RECIPIENT_COUNT } from '../utils/forward-rules'
import { ForwardBar } from './forward-bar'
import { type Candidate, RecipientList } from './recipient-list'

export function ForwardChooser({ originalMessage }: { originalMessage: Message }): ReactElement {
  const { t } = useTranslation('forward')
  const navigation = useNavigation()
  const siteTimeMs = useClock((nowMs) => nowMs) + useClockOffsetMs()
  const [selectedChatIds, setSelectedChatIds] = useState<string[]>([])
  // A caption is often addressed to the original customer.
  const [hasCaption, setHasCaption] = useState(true)
  const message = hasCaption ? originalMessage : { ...originalMessage, body: null }

  function deselectChat(chatId: string): void {
    setSelectedChatIds((chatIds) => chatIds.filter((id) => id !== chatId))
  }

  const { forwardToChats, ...status } = useForward(message, deselectChat)

  // A selected chat stops being a recipient once it expires, is blocked or leaves the cache.
  const candidates = useCachedChats()
    .filter(({ id }) => id !== message.chatId)
    .map((chat) => {
      const restriction = getRecipientRestriction(chat, siteTimeMs)
      return { chat, restriction, isSelected: restriction === null && selectedChatIds.includes(chat.id) }
    })
  const recipients = candidates.filter(({ isSelected }) => isSelected).map(({ chat }) => chat)
  const recipientIds = recipients.map(({ id }) => id)
  const names = recipients.map(({ contact }) => isolateHandle(getContactName(contact))).join(t('nameSeparator'))

  function toggleCandidate({ chat, isSelected }: Candidate): void {
    if (status.isPending) return
    if (isSelected) deselectChat(chat.id)
    else if (recipients.length < MAX_RECIPIENT_COUNT) setSelectedChatIds([...recipientIds, chat.id])
    else showToast({ message: t('limit', { limit: MAX_RECIPIENT_COUNT }) })
  }

  function closeChooser(): void {
    navigation.goBack()
    showToast({ message: t('queued', { names }) })
  }

  return (
    <>
      <RecipientList candidates={candidates} onToggle={toggleCandidate} />
      <BarToastSlot />
      <ForwardBar
        {...status}
        message={message}
        recipientNames={names}
        onRemoveCaption={() => setHasCaption(false)}
        onSend={() => forwardToChats(recipientIds, closeChooser)}
      />
    </>
  )
}
