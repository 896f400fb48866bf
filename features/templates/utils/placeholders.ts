export const PLACEHOLDER_PATTERN = /(\{\{\s*\w+\s*\}\})/

interface TextSegment {
  /** Literal text, or the placeholder in its `{{name}}` form. */
  text: string
  placeholderName: string | null
}

export function splitPlaceholders(text: string): TextSegment[] {
  return text.split(PLACEHOLDER_PATTERN).map((part) => ({
    text: part,
    placeholderName: PLACEHOLDER_PATTERN.test(part) ? part.replace(/\W/g, '') : null
  }))
}

/** Returns each distinct name once: numbered placeholders in numeric order, named ones in order of appearance. */
export function getPlaceholderNames(text: string | null): string[] {
  const names = new Set(splitPlaceholders(text ?? '').flatMap((segment) => segment.placeholderName ?? []))
  return [...names].sort((first, second) => Number(first) - Number(second) || 0)
}

/** Returns the trimmed value of `name`; an empty string if `values` has no own property of that name. */
export function getPlaceholderValue(values: Record<string, string>, name: string): string {
  return Object.hasOwn(values, name) ? (values[name] ?? '').trim() : ''
}

/** Replaces each placeholder that has a value. Values are inserted literally, even if they contain `{{n}}`. */
export function fillPlaceholders(text: string, values: Record<string, string>): string {
  return splitPlaceholders(text)
    .map((segment) => (segment.placeholderName && getPlaceholderValue(values, segment.placeholderName)) || segment.text)
    .join('')
}
