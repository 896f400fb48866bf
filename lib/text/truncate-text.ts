const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/

/** Shortens `text` to at most `maxLength` UTF-16 units, ending in an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  const prefix = text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
  return `${prefix.trimEnd()}…`
}
