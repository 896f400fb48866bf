import type { Chat } from '@/features/chats/schemas/chat.schema'

/** The triage actions that need no further choice. */
export const ROW_ACTIONS = {
  markRead: { type: 'markRead', icon: 'mail-open-outline' },
  markUnread: { type: 'markUnread', icon: 'mail-unread-outline' },
  close: { type: 'close', icon: 'checkmark-circle-outline' },
  reopen: { type: 'reopen', icon: 'refresh-outline' }
} as const

type RowAction = (typeof ROW_ACTIONS)[keyof typeof ROW_ACTIONS]

export function getStatusAction({ status }: Chat): RowAction {
  return status === 'open' ? ROW_ACTIONS.close : ROW_ACTIONS.reopen
}

export function getReadAction({ unreadCount }: Chat): RowAction {
  return unreadCount > 0 ? ROW_ACTIONS.markRead : ROW_ACTIONS.markUnread
}
