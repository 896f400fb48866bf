import { hasRtlCharacters, isolateDigitGroups, isolateLeftToRight } from '@/lib/text/text-direction'

const HANDLE_PATTERN = /^(\+[\d\s().-]+|@\S+)$/

/** Marks a phone number or username as left-to-right; in right-to-left text its groups would otherwise be reversed. */
export function isolateHandle(text: string): string {
  return HANDLE_PATTERN.test(text) ? isolateLeftToRight(text) : text
}

/** Prepares `text` for display, so that neither its own script nor a right-to-left layout reverses its numbers. */
export function isolateNumbers(text: string, isRtlLayout: boolean): string {
  if (isRtlLayout && HANDLE_PATTERN.test(text)) return isolateLeftToRight(text)
  const isRtlText = hasRtlCharacters(text) || (isRtlLayout && !/\p{L}/u.test(text))
  return isRtlText ? isolateDigitGroups(text) : text
}
