/** Returns the first word of `fullName`. */
export function getFirstName(fullName: string): string {
  return fullName.trim().replace(/\s.*/s, '')
}
