import { AVATAR_FILLS } from '@/constants/colors'

import { hashText } from '../text/hash-text'

/** Returns the first letters of the first two words that contain a letter; empty if `name` has none. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? [])
  const initials = letters.slice(0, 2).join('')
  const hasLetterCase = initials.toUpperCase() !== initials.toLowerCase()
  // In scripts without case, such as Arabic, two adjacent letters read as a word, so only one is shown.
  return hasLetterCase ? initials.toUpperCase() : (letters[0] ?? '')
}

/** Returns the same fill for the same `name` on every screen and device. */
export function getAvatarFill(name: string): string | undefined {
  return AVATAR_FILLS[hashText(name) % AVATAR_FILLS.length]
}
