import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { PressableProps } from '@/components/ui/pressable'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { playHaptic } from '@/lib/ui/haptics'

import { useInbox, useIsSelecting } from '../store/inbox-store'

interface RowPress {
  isSelecting: boolean
  isSelected: boolean
  pressableProps: PressableProps
}

/** A tap opens the chat, or toggles it while chats are being selected. A long press opens its menu. */
export function useRowPress(chat: Chat): RowPress {
  const { t } = useTranslation()
  const navigation = useNavigation()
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
    setChatSheet({ type: 'menu', chatId: chat.id })
  }

  return {
    isSelecting,
    isSelected,
    pressableProps: {
      accessibilityRole: isSelecting ? 'checkbox' : 'button',
      'aria-checked': isSelecting ? isSelected : undefined,
      accessibilityActions: [{ name: 'longpress', label: t('actions.moreOptions') }],
      onAccessibilityAction: openMenu,
      onPress: handlePress,
      onLongPress: isSelecting ? undefined : openMenu
    }
  }
}
