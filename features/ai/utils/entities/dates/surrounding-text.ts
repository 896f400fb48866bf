/** The patterns that examine the text beside each result read only this much, so a result's cost is bounded. */
const CONTEXT_LENGTH = 160

export function getPrecedingText(message: string, index: number): string {
  return message.slice(Math.max(0, index - CONTEXT_LENGTH), index)
}

export function getFollowingText(message: string, { index, text }: { index: number; text: string }): string {
  return message.slice(index + text.length, index + text.length + CONTEXT_LENGTH)
}
