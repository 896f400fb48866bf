import type { IconName } from '@/components/ui/icon'
import type { Chat } from '@/features/chats/schemas/chat.schema'

export function getStatusAction({ status }: Chat): { type: 'close' | 'reopen'; icon: IconName } {
  return status === 'open'
    ? { type: 'close', icon: 'checkmark-circle-outline' }
    : { type: 'reopen', icon: 'refresh-outline' }
}

export function getReadAction({ unreadCount }: Chat): { type: 'markRead' | 'markUnread'; icon: IconName } {
  return unreadCount > 0
    ? { type: 'markRead', icon: 'mail-open-outline' }
    : { type: 'markUnread', icon: 'mail-unread-outline' }
}
