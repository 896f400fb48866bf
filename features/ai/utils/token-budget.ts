/** Both system models have about 4,000 tokens of context, which also holds the instructions and the output. */
export const INPUT_TOKEN_BUDGET = 2400

const ASCII_CHARACTERS_PER_TOKEN = 3
const SENTENCE_END_PATTERN = /(?<=[.!?] |[。！？\n])/
/** A word with its trailing space, or a run of text in a script that is written without spaces. */
const WORD_PATTERN = /\S{1,60}\s?|\s/gu

/** Overestimates: a digit or a character outside ASCII counts as a whole token. */
export function estimateTokenCount(text: string): number {
  const wholeTokenCount = text.match(/[^ -~]|\d/g)?.length ?? 0
  return wholeTokenCount + Math.ceil((text.length - wholeTokenCount) / ASCII_CHARACTERS_PER_TOKEN)
}

/** Splits `parts` into consecutive groups of at most `tokenBudget` tokens. A larger part forms its own group. */
export function groupByTokenBudget(parts: string[], tokenBudget: number): string[][] {
  const groups: string[][] = []
  let groupTokenCount = Infinity
  for (const part of parts) {
    const tokenCount = estimateTokenCount(part)
    if (groupTokenCount + tokenCount > tokenBudget) {
      groups.push([])
      groupTokenCount = 0
    }
    groups.at(-1)?.push(part)
    groupTokenCount += tokenCount
  }
  return groups
}

/** Splits `text` between sentences, or between words in an overlong sentence. The segments join back to `text`. */
export function splitByTokenBudget(text: string, tokenBudget: number): string[] {
  const parts = text
    .split(SENTENCE_END_PATTERN)
    .flatMap((sentence) =>
      estimateTokenCount(sentence) > tokenBudget ? (sentence.match(WORD_PATTERN) ?? []) : sentence
    )
  return groupByTokenBudget(parts, tokenBudget).map((group) => group.join(''))
}

export function truncateToTokenBudget(text: string, tokenBudget: number): string {
  return splitByTokenBudget(text, tokenBudget)[0] ?? ''
}
