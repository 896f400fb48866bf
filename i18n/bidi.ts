const LEFT_TO_RIGHT_ISOLATE = '\u2066'
const POP_DIRECTIONAL_ISOLATE = '\u2069'
const HANDLE_PATTERN = /^(\+[\d\s().-]+|@\S+)$/

/** Marks a phone number or username as left-to-right; in right-to-left text its groups would otherwise be reversed. */
export function isolateHandle(text: string): string {
  return HANDLE_PATTERN.test(text) ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text
}
