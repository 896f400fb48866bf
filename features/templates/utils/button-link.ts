import type { TemplateButton } from '../schemas/template.schema'
import { splitPlaceholders } from './placeholders'

const SCHEME_PATTERN = /^https?:\/\//i
const ORIGIN_PREFIX_PATTERN = /^(?:https?:\/\/)?(?:www\.)?/i
const ESCAPE_PATTERN = /(%[\da-f]{2})/i

function getLinkStart(url: string): string {
  return splitPlaceholders(url)[0]?.text ?? ''
}

/** Returns the value for the placeholder of `button`. A pasted full link loses the start that the template supplies. */
export function getButtonValue({ url }: TemplateButton, input: string): string {
  const value = input.trim()
  const linkStart = getLinkStart(url ?? '').replace(ORIGIN_PREFIX_PATTERN, '')
  const link = value.replace(ORIGIN_PREFIX_PATTERN, '')
  return linkStart !== '' && link.startsWith(linkStart) ? link.slice(linkStart.length) : value
}

/** Whether `value` is a full link that would be appended to the path of `button`. A query may hold one. */
export function isForeignLink({ url }: TemplateButton, value: string): boolean {
  return url !== null && SCHEME_PATTERN.test(value) && !getLinkStart(url).includes('?')
}

/** Encodes only the characters that a URL cannot hold, so a path, a query and existing escapes keep their meaning. */
export function encodeLinkValue(value: string): string {
  return value
    .split(ESCAPE_PATTERN)
    .map((part) => (ESCAPE_PATTERN.test(part) ? part : encodeURI(part)))
    .join('')
}
