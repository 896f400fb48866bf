import type { Entity } from '@/adapters/local-ai'

export interface EntityMatch {
  /** The index of `entity.text` in the message. */
  index: number
  entity: Entity
}

/** No pattern reads this character as part of an entity. Masking keeps the length, so indexes stay valid. */
const MASK_CHARACTER = '|'

export function maskPattern(text: string, pattern: RegExp): string {
  return text.replace(pattern, (match) => MASK_CHARACTER.repeat(match.length))
}

export function maskMatches(text: string, matches: EntityMatch[]): string {
  const characters = text.split('')
  for (const { index, entity } of matches) characters.fill(MASK_CHARACTER, index, index + entity.text.length)
  return characters.join('')
}
