import type { Media } from '@/features/media/schemas/media.schema'
import { getMediaType } from '@/features/media/utils/media-type'
import { compareTimestamps } from '@/lib/time/timestamps'

import { useChatContent } from '../queries/use-queries'
import { listChatFiles } from '../utils/chat-content'

interface ContentSummary {
  /** Photos, videos and documents, newest first. */
  files: Media[]
  /** The sum over the three kinds of content; null unless all three are known. */
  totalCount: number | null
  isPending: boolean
  error: Error | null
}

/** Loads the first page of each kind, so the tabs of Photos, files and links then open from the cache. */
export function useContentSummary(chatId: string): ContentSummary {
  const queries = [useChatContent(chatId, 'media'), useChatContent(chatId, 'files'), useChatContent(chatId, 'links')]
  const counts = queries.flatMap(({ data }) => data?.totalCount ?? [])
  const messages = queries
    .flatMap(({ data }) => data?.messages ?? [])
    .sort((first, second) => compareTimestamps(second.createdAt, first.createdAt))

  return {
    files: listChatFiles(messages).filter(({ mime }) => getMediaType(mime) !== 'audio'),
    totalCount: counts.length === queries.length ? counts.reduce((sum, count) => sum + count) : null,
    isPending: queries.some(({ isPending }) => isPending),
    error: queries.find(({ error }) => error !== null)?.error ?? null
  }
}
