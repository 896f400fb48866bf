import { aiKeys } from '@/features/ai/queries/keys'
import { chatSearchKeys } from '@/features/chat-search/queries/keys'
import { mediaKeys } from '@/features/media/queries/keys'
import type { AccountFiles } from '@/features/media/store/account-files'
import type { ChatMessageEdit } from '@/features/messages/store/history-cache'
import { mayPrecedeEdit } from '@/features/messages/utils/message-edits'
import { searchKeys } from '@/features/search/queries/keys'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'

/** Discards the AI results, search results and download that derive from the earlier version of an edited message. */
export function discardDerivedData(client: AccountClient, files: AccountFiles, edit: ChatMessageEdit): void {
  const { queryClient } = client
  const { chatId, deletedAt, mediaId } = edit
  queryClient.removeQueries({ queryKey: aiKeys.chat(chatId), type: 'inactive' })
  void queryClient.resetQueries({ queryKey: aiKeys.chat(chatId) })
  void queryClient.resetQueries({ queryKey: searchKeys.messageIndex })

  // An old page also reports edits, and those must not restart the search that led to it.
  for (const queryKey of [searchKeys.allResults, chatSearchKeys.chat(chatId), mediaKeys.library({ source: 'chats' })]) {
    void queryClient.resetQueries({
      queryKey,
      predicate: ({ state }) => mayPrecedeEdit(state.dataUpdatedAt || Date.now(), edit, client.getSiteTimeMs())
    })
  }
  if (deletedAt !== null && mediaId !== null) files.deleteDownload({ id: mediaId, chatId }).catch(reportBackgroundError)
}
