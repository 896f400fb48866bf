import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet'
import { useChatAi } from '@/features/chat-ai/components/chat-ai-context'
import { useMarkChatUnread } from '@/features/chats/queries/use-mutations'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useCapability } from '@/hooks/use-capability'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import type { RootScreenProps } from '@/types/navigation'

interface ChatActionSheetProps {
  chat: Chat
  onAddNote: () => void
  onOpenSheet: (sheetName: 'followUp' | 'topic') => void
  onClose: () => void
}

export function ChatActionSheet({ chat, onAddNote, onOpenSheet, onClose }: ChatActionSheetProps): ReactElement {
  const { t } = useTranslation(['conversation', 'chats', 'chat-search', 'ai', 'common'])
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>()
  const { formatDateTime } = useFormatter()
  const { mutate: markChatUnread } = useMarkChatUnread()
  const hasChatSearch = useCapability('chat_search')
  const chatAi = useChatAi()

  const { id: chatId, contactId, followUpAt, topic } = chat
  const followUpTime = useClock((nowMs) => followUpAt && formatDateTime(followUpAt, nowMs))

  // The chat would be marked read again if it stayed on screen.
  function leaveAsUnread(): void {
    navigation.goBack()
    markChatUnread({ chatId })
  }

  const searchActions: SheetAction[] = [
    {
      icon: 'images-outline',
      label: t('chat-search:content.title'),
      onPress: () => navigation.navigate('ChatContent', { chatId })
    },
    {
      icon: 'search-outline',
      label: t('chat-search:search.open'),
      onPress: () => navigation.setParams({ isSearching: true })
    }
  ]
  const actions: SheetAction[] = [
    {
      icon: 'person-outline',
      label: t('menu.viewContact'),
      onPress: () => navigation.navigate('ContactDetail', { contactId })
    },
    ...(hasChatSearch ? searchActions : []),
    {
      icon: 'alarm-outline',
      label: t('chats:followUp.title'),
      subtitle: followUpTime ?? undefined,
      onPress: () => onOpenSheet('followUp')
    },
    {
      icon: 'pricetag-outline',
      label: t('menu.setTopic'),
      subtitle: topic ? t(`common:topics.${topic}`) : undefined,
      onPress: () => onOpenSheet('topic')
    },
    {
      icon: 'notifications-outline',
      label: t('menu.addReminder'),
      onPress: () => navigation.navigate('ReminderForm', { chatId })
    },
    { icon: 'mail-unread-outline', label: t('menu.markUnread'), onPress: leaveAsUnread },
    { icon: 'eye-off-outline', iconTone: 'note', label: t('menu.addNote'), onPress: onAddNote }
  ]
  if (chatAi) {
    const translationLabel = t(chatAi.isTranslating ? 'ai:translation.hide' : 'ai:translation.show')
    actions.push(
      { icon: 'sparkles-outline', iconTone: 'ai', label: t('ai:summary.title'), onPress: chatAi.openSummary },
      { icon: 'language-outline', iconTone: 'ai', label: translationLabel, onPress: chatAi.toggleTranslation }
    )
  }

  return <ActionSheet isOpen actions={actions} onClose={onClose} />
}
