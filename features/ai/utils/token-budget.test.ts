import { estimateTokenCount, splitByTokenBudget } from './token-budget'

const TOKEN_BUDGET = 150

describe.each([
  ['sentences', 'The roses arrived today. They look lovely!\n\n'.repeat(80)],
  ['text without punctuation', 'roses and tulips '.repeat(200)],
  ['text without spaces', '我想订一束花'.repeat(200)],
  ['emoji', '🌹'.repeat(500)]
])('splitting %s', (_description, text) => {
  it('loses no character', () => {
    expect(splitByTokenBudget(text, TOKEN_BUDGET).join('')).toBe(text)
  })

  it('keeps every segment within the budget', () => {
    const tokenCounts = splitByTokenBudget(text, TOKEN_BUDGET).map(estimateTokenCount)

    expect(Math.max(...tokenCounts)).toBeLessThanOrEqual(TOKEN_BUDGET)
  })
})
