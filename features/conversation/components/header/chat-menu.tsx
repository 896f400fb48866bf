import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { FollowUpSheet } from '@/features/chats/components/follow-up-sheet'
import { TopicSheet } from '@/features/chats/components/topic-sheet'
import { useMarkChatUnread, useUpdateChat } from '@/features/chats/queries/use-mutations'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { useChatAi } from '../ai/chat-ai-context'

/** The header's overflow button, with its menu and the sheets that the menu opens. */
export function ChatMenu({ chat, onAddNote }: { chat: Chat; onAddNote: () => void }): ReactElement {
  const { t } = useTranslation(['conversation', 'chats', 'ai', 'common'])
  const navigation = useNavigation()
  const { formatDateTime } = useFormatter()
  const { mutate: updateChat } = useUpdateChat()
  const { mutate: markChatUnread } = useMarkChatUnread()
  const chatAi = useChatAi()
  const [openSheet, setOpenSheet] = useState<'menu' | 'followUp' | 'topic' | null>(null)

  const { id: chatId, contactId, followUpAt, topic } = chat
  const followUpTime = useClock((nowMs) => followUpAt && formatDateTime(followUpAt, nowMs))

  function closeSheet(): void {
    setOpenSheet(null)
  }

  // The chat would be marked read again if it stayed on screen.
  function leaveAsUnread(): void {
    navigation.goBack()
    markChatUnread({ chatId })
  }

  const actions: SheetAction[] = [
    {
      icon: 'person-outline',
      label: t('menu.viewContact'),
      onPress: () => navigation.navigate('ContactDetail', { contactId })
    },
    {
      icon: 'flag-outline',
      label: t('chats:followUp.title'),
      subtitle: followUpTime ?? undefined,
      onPress: () => setOpenSheet('followUp')
    },
    {
      icon: 'pricetag-outline',
      label: t('menu.setTopic'),
      subtitle: topic ? t(`common:topics.${topic}`) : undefined,
      onPress: () => setOpenSheet('topic')
    },
    {
      icon: 'alarm-outline',
      label: t('menu.addReminder'),
      onPress: () => navigation.navigate('ReminderForm', { chatId })
    },
    { icon: 'eye-off-outline', iconTone: 'note', label: t('menu.addNote'), onPress: onAddNote },
    { icon: 'mail-unread-outline', label: t('menu.markUnread'), onPress: leaveAsUnread }
  ]
  if (chatAi) {
    const translationLabel = t(chatAi.isTranslating ? 'ai:translation.hide' : 'ai:translation.show')
    actions.push(
      { icon: 'sparkles-outline', iconTone: 'ai', label: t('ai:summary.title'), onPress: chatAi.openSummary },
      { icon: 'language-outline', iconTone: 'ai', label: translationLabel, onPress: chatAi.toggleTranslation }
    )
  }

  return (
    <>
      <IconButton
        icon='ellipsis-horizontal'
        color='onHeader'
        label={t('common:actions.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet isOpen={openSheet === 'menu'} actions={actions} onClose={closeSheet} />
      <FollowUpSheet isOpen={openSheet === 'followUp'} chat={chat} onClose={closeSheet} />
      <TopicSheet
        isOpen={openSheet === 'topic'}
        topic={topic}
        onSelect={(newTopic) => updateChat({ chatId, patch: { topic: newTopic } })}
        onClose={closeSheet}
      />
    </>
  )
}
