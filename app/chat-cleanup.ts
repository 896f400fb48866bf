import { aiKeys } from '@/features/ai/queries/keys'
import { chatSearchKeys } from '@/features/chat-search/queries/keys'
import { mediaKeys } from '@/features/media/queries/keys'
import { removeChatFiles } from '@/features/media/queries/remove-chat-files'
import { searchKeys } from '@/features/search/queries/keys'
import { reportBackgroundError, reportError } from '@/lib/error-reporter'

import type { AccountSession } from './account-session'

type CleanupTargets = Pick<AccountSession, 'client' | 'chatCache' | 'messageStore' | 'outbox' | 'files' | 'aiStore'>

const CHAT_CONTENT_KEYS = [aiKeys.chats, chatSearchKeys.all, searchKeys.allResults, mediaKeys.libraries]

/** Deletes what the phone holds of the chats that the user has lost, or may have lost before a reload. */
export function watchLostChats({ client, chatCache, messageStore, outbox, files, aiStore }: CleanupTargets): void {
  const { queryClient } = client

  chatCache.onChatRemoved((removedChat) => {
    const { chatId } = removedChat
    messageStore.deleteChat(chatId)
    files.deleteChatDownloads(chatId).catch(reportBackgroundError)
    aiStore.deleteChatResults(chatId)
    removeChatFiles(queryClient, chatId)
    queryClient.removeQueries({ queryKey: chatSearchKeys.chat(chatId) })
    queryClient.removeQueries({ queryKey: searchKeys.allResults, type: 'inactive' })
    outbox.recoverUnsentText(removedChat).catch(reportError)
  })

  chatCache.onChatsReplaced(() => {
    messageStore.deleteUncachedChats()
    files.retainChatDownloads(chatCache.getChats().map(({ id }) => id)).catch(reportBackgroundError)
    for (const queryKey of CHAT_CONTENT_KEYS) queryClient.removeQueries({ queryKey, type: 'inactive' })
  })
}
