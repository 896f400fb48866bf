export type TextDirection = 'ltr' | 'rtl'

/** Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/

/** Seven or more digits with single separators, as in a phone number. */
const DIGIT_GROUPS_PATTERN = /(?<![\w/])\+?(?:\(\+?\p{Nd}{1,4}\)|\p{Nd})(?:[ -]?(?:\(\p{Nd}{1,4}\)|\p{Nd})){6,}/gu
const LAST_ARABIC_DIGIT_PATTERN = /[\u0660-\u0669](?![\u0660-\u0669])/g
const NO_BREAK_SPACE = '\u00a0'
/** Invisible characters that give the digits and punctuation beside them a direction. */
export const DIRECTION_MARKS: Record<TextDirection, string> = { ltr: '\u200e', rtl: '\u200f' }
const LEFT_TO_RIGHT_ISOLATE = '\u2066'
const POP_DIRECTIONAL_ISOLATE = '\u2069'

export function hasRtlCharacters(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text)
}

/** Groups of Arabic-Indic digits run right to left even inside an isolate, unless a mark separates them. */
export function isolateLeftToRight(text: string): string {
  return (
    LEFT_TO_RIGHT_ISOLATE +
    text.replace(LAST_ARABIC_DIGIT_PATTERN, `$&${DIRECTION_MARKS.ltr}`) +
    POP_DIRECTIONAL_ISOLATE
  )
}

function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE)
}

/** Keeps the digit groups of each phone number in order. Right-to-left text would otherwise reverse them. */
export function isolateDigitGroups(text: string): string {
  return text.replace(DIGIT_GROUPS_PATTERN, (digitGroups) => isolateLeftToRight(preventWrapping(digitGroups)))
}

/** Returns the direction of the first letter in `text`; `ltr` if it has no letter. */
export function getTextDirection(text: string): TextDirection {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? ''
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr'
}

/** Replaces each tab with a space, because a tab in right-to-left text freezes text layout on iOS. */
export function replaceTabs(text: string): string {
  return text.replaceAll('\t', ' ')
}
