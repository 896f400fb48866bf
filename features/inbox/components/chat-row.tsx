import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SwipeableRow, type SwipeAction } from '@/components/common/swipeable-row'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { IsOnTintContext } from '@/components/ui/tag'
import type { Chat } from '@/features/chats/schemas/chat.schema'

import { useRowPress } from '../hooks/use-row-press'
import { useTriage } from '../hooks/use-triage'
import { useInbox } from '../store/inbox-store'
import { getStatusAction } from '../utils/row-actions'
import { ChatSummary } from './chat-summary'

export function ChatRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('inbox')
  const triageChats = useTriage()
  const { isSelecting, isSelected, isHighlighted, pressableProps } = useRowPress(chat)
  const setChatSheet = useInbox((state) => state.setChatSheet)

  const statusAction = getStatusAction(chat)
  const followUpSwipe: SwipeAction = {
    icon: 'alarm-outline',
    label: t('actions.followUp'),
    className: 'bg-action-fill',
    onSwipe: () => setChatSheet({ type: 'followUp', chatId: chat.id })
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
        {...pressableProps}
        className={isHighlighted ? 'bg-action-container' : 'bg-surface'}
      >
        <IsOnTintContext value={isHighlighted}>
          <ChatSummary chat={chat} isSelected={isSelected} />
        </IsOnTintContext>
        <Separator className='ms-20' />
      </Pressable>
    </SwipeableRow>
  )
}
