import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { playHaptic } from '@/lib/haptics'

import { useTriage } from '../hooks/use-triage'
import { useInbox, useIsSelecting } from '../store/inbox-store'
import { ChatSummary } from './chat-summary'
import { ChatSwipeable } from './chat-swipeable'

export function ChatRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const triageChats = useTriage()
  const isSelecting = useIsSelecting()
  const isSelected = useInbox((state) => state.selectedChatIds.includes(chat.id))
  const toggleSelection = useInbox((state) => state.toggleSelection)
  const setChatSheet = useInbox((state) => state.setChatSheet)

  function handlePress(): void {
    if (isSelecting) toggleSelection(chat.id)
    else navigation.navigate('Chat', { chatId: chat.id })
  }

  function openMenu(): void {
    playHaptic('impact')
    setChatSheet({ type: 'menu', chat })
  }

  return (
    <ChatSwipeable
      chat={chat}
      isEnabled={!isSelecting}
      onFollowUp={() => setChatSheet({ type: 'followUp', chat })}
      onToggleStatus={() => triageChats([chat], { type: chat.status === 'open' ? 'close' : 'reopen' })}
    >
      <Pressable
        testID='chat-row'
        feedback='highlight'
        accessibilityRole={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={[{ name: 'longpress', label: t('actions.moreOptions') }]}
        onAccessibilityAction={openMenu}
        onPress={handlePress}
        onLongPress={isSelecting ? undefined : openMenu}
        className={isSelected ? 'bg-action-container' : 'bg-surface'}
      >
        <ChatSummary chat={chat} isSelected={isSelected} />
        <Separator className='ms-20' />
      </Pressable>
    </ChatSwipeable>
  )
}
