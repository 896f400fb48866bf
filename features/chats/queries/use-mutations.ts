import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { startChat } from '../api/chats.api'
import type { Chat, ChatPatch } from '../schemas/chat.schema'
import { useChatActions } from '../store/chat-actions'
import { useChatCache } from '../store/chat-cache'

export function useUpdateChat(): UseMutationResult<void, Error, { chatId: string; patch: ChatPatch }> {
  const actions = useChatActions()
  return useMutation({ mutationFn: ({ chatId, patch }) => actions.updateChat(chatId, patch) })
}

export function useMarkChatUnread(): UseMutationResult<void, Error, { chatId: string }> {
  const actions = useChatActions()
  return useMutation({ mutationFn: ({ chatId }) => actions.markUnread(chatId) })
}

/** Resolves to the contact's existing chat, or a new one. The caller reports a failure. */
export function useStartChat(): UseMutationResult<Chat, Error, { contactId: string }> {
  const client = useAccountClient()
  const chatCache = useChatCache()
  return useMutation({
    mutationFn: ({ contactId }) => startChat(client, contactId),
    onSuccess: (chat) => chatCache.upsertChats([chat]),
    meta: { hasInlineError: true }
  })
}
