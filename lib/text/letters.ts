// Hermes compiles every distinct pattern with `\p{L}` to over 5 kB of bytecode, so this one is shared.
const LETTER_PATTERN = /\p{L}/u

/** Returns the first letter of any script in `text`; null if it has none. */
export function findFirstLetter(text: string): string | null {
  return LETTER_PATTERN.exec(text)?.[0] ?? null
}

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text)
}

export function hasUppercaseLetter(text: string): boolean {
  return text !== text.toLowerCase()
}
