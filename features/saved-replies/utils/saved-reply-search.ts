import { matchesSearchQuery, normalizeSearchText, parseSearchQuery } from '@/lib/text/text-search'

import type { SavedReply } from '../schemas/saved-reply.schema'

/** Returns the text after the slash if all of `draftText` is a `/shortcut` being typed; otherwise null. */
export function getShortcutInput(draftText: string): string | null {
  return /^\/(\S*) ?$/.exec(draftText)?.[1] ?? null
}

/** Returns the replies whose shortcut or text matches: shortcuts that start with `input` first, then alphabetically. */
export function searchSavedReplies(savedReplies: SavedReply[], input: string): SavedReply[] {
  const prefix = normalizeSearchText(input).trim().replace(/^\//, '')
  const query = parseSearchQuery(prefix)
  const getRank = (reply: SavedReply): number => (normalizeSearchText(reply.shortcut).startsWith(prefix) ? 0 : 1)

  return savedReplies
    .filter((reply) => matchesSearchQuery(normalizeSearchText(`${reply.shortcut}\n${reply.text}`), query))
    .sort((first, second) => getRank(first) - getRank(second) || first.shortcut.localeCompare(second.shortcut))
}
