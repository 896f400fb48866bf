const HASH_MULTIPLIER = 19_993
const HASH_MODULUS = 65_521

/** Returns the same non-negative integer for the same `text` on every device. Storage keys depend on it. */
export function hashText(text: string): number {
  let hash = 0
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS
  }
  return hash
}
