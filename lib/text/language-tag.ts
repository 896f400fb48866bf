/** Returns `pt` for `pt_BR` and `PT-br`. */
export function getBaseLanguage(language: string): string {
  return language
    .trim()
    .toLowerCase()
    .replace(/[-_].*/, '')
}
