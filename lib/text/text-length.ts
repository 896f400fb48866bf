/** Counts code points, as the site does for its limits. `text.length` would count most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}
