import { findMatchRanges, type SearchQuery } from '@/lib/text/text-search'
import { truncateText } from '@/lib/text/truncate-text'

/** About half of a row on a narrow phone. */
const MAX_PREFIX_LENGTH = 16
const MAX_EXCERPT_LENGTH = 160

/** Returns the part of the single-line `text` that keeps its first match visible in a row, starting at a word. */
export function getMatchExcerpt(text: string, query: SearchQuery): string {
  const matchIndex = findMatchRanges(text, query)[0]?.start ?? 0
  if (matchIndex <= MAX_PREFIX_LENGTH) return truncateText(text, MAX_EXCERPT_LENGTH)

  const wordIndex = text.indexOf(' ', matchIndex - MAX_PREFIX_LENGTH) + 1
  const startIndex = wordIndex > 0 && wordIndex < matchIndex ? wordIndex : matchIndex
  return `…${truncateText(text.slice(startIndex), MAX_EXCERPT_LENGTH)}`
}
