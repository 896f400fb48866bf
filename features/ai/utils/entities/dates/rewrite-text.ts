/**
 * Turns a phrase into a synonym that chrono-node parses whole. `pattern` is global, and `replacement` is a literal or a
 * function of the match.
 */
export type RewriteRule = [pattern: RegExp, replacement: string | ((match: RegExpExecArray) => string)]

export interface RewrittenText {
  text: string
  /** For each index of `text`, and for its length, the corresponding index in the source. */
  sourceIndexes: number[]
}

/** Applies `rules` in order. */
export function applyRewriteRules(source: string, rules: RewriteRule[]): RewrittenText {
  let text = source
  const sourceIndexes = Array.from({ length: source.length + 1 }, (_value, index) => index)

  for (const [pattern, replacement] of rules) {
    // Replacing the last match first keeps the indexes of the earlier matches valid.
    for (const match of [...text.matchAll(pattern)].reverse()) {
      const newText = typeof replacement === 'string' ? replacement : replacement(match)
      const newIndexes = Array<number>(newText.length).fill(sourceIndexes[match.index] ?? 0)
      text = text.slice(0, match.index) + newText + text.slice(match.index + match[0].length)
      sourceIndexes.splice(match.index, match[0].length, ...newIndexes)
    }
  }
  return { text, sourceIndexes }
}
