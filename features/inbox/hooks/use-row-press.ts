import { useTranslation } from 'react-i18next'

import type { PressableProps } from '@/components/ui/pressable'
import { useAdjacentChatId } from '@/context/pane-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useQueue } from '@/features/queue/store/queue'
import { useOpenChat } from '@/hooks/use-open-chat'
import { playHaptic } from '@/lib/ui/haptics'

import { useInbox, useIsSelecting } from '../store/inbox-store'

interface RowPress {
  isSelecting: boolean
  isSelected: boolean
  /** True for a selected row, and otherwise for the chat that is open beside the list. */
  isHighlighted: boolean
  pressableProps: PressableProps
}

/** A tap opens the chat, or toggles it while chats are being selected. A long press opens its menu. */
export function useRowPress(chat: Chat): RowPress {
  const { t } = useTranslation()
  const openChat = useOpenChat()
  const isSelecting = useIsSelecting()
  const isSelected = useInbox((state) => state.selectedChatIds.includes(chat.id))
  const isOpen = useAdjacentChatId() === chat.id
  const { clearSkippedChats } = useQueue()
  const toggleSelection = useInbox((state) => state.toggleSelection)
  const setChatSheet = useInbox((state) => state.setChatSheet)

  function handlePress(): void {
    if (isSelecting) return toggleSelection(chat.id)
    // Beside a chat the list never loses focus, so choosing a row is what ends a pass through the queue.
    clearSkippedChats()
    openChat({ chatId: chat.id })
  }

  function openMenu(): void {
    playHaptic('impact')
    setChatSheet({ type: 'menu', chatId: chat.id })
  }

  return {
    isSelecting,
    isSelected,
    isHighlighted: isSelecting ? isSelected : isOpen,
    pressableProps: {
      accessibilityRole: isSelecting ? 'checkbox' : 'button',
      'aria-checked': isSelecting ? isSelected : undefined,
      'aria-selected': isOpen || undefined,
      accessibilityActions: [{ name: 'longpress', label: t('actions.moreOptions') }],
      onAccessibilityAction: openMenu,
      onPress: handlePress,
      onLongPress: isSelecting ? undefined : openMenu
    }
  }
}
