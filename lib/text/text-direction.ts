export type TextDirection = 'ltr' | 'rtl'

/** Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/

/** Returns the direction of the first letter in `text`; `ltr` if it has no letter. */
export function getTextDirection(text: string): TextDirection {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? ''
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr'
}

/** Replaces each tab with a space, because a tab in right-to-left text freezes text layout on iOS. */
export function replaceTabs(text: string): string {
  return text.replaceAll('\t', ' ')
}
