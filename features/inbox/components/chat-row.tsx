import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SwipeableRow, type SwipeAction } from '@/components/common/swipeable-row'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { playHaptic } from '@/lib/ui/haptics'

import { useTriage } from '../hooks/use-triage'
import { useInbox, useIsSelecting } from '../store/inbox-store'
import { getStatusAction } from '../utils/row-actions'
import { ChatSummary } from './chat-summary'

export function ChatRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation(['inbox', 'common'])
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

  const statusAction = getStatusAction(chat)
  const followUpSwipe: SwipeAction = {
    icon: 'alarm-outline',
    label: t('actions.followUp'),
    className: 'bg-action-fill',
    onSwipe: () => setChatSheet({ type: 'followUp', chat })
  }
  const statusSwipe: SwipeAction = {
    icon: statusAction.icon,
    label: t(`actions.${statusAction.type}`),
    className: 'bg-success-fill',
    onSwipe: () => triageChats([chat], statusAction)
  }

  return (
    <SwipeableRow
      itemId={chat.id}
      isEnabled={!isSelecting}
      swipeRightAction={followUpSwipe}
      swipeLeftAction={statusSwipe}
    >
      <Pressable
        testID='chat-row'
        feedback='highlight'
        accessibilityRole={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={[{ name: 'longpress', label: t('common:actions.moreOptions') }]}
        onAccessibilityAction={openMenu}
        onPress={handlePress}
        onLongPress={isSelecting ? undefined : openMenu}
        className={isSelected ? 'bg-action-container' : 'bg-surface'}
      >
        <ChatSummary chat={chat} isSelected={isSelected} />
        <Separator className='ms-20' />
      </Pressable>
    </SwipeableRow>
  )
}
