import type { Template } from '../schemas/template.schema'
import { fillPlaceholders, splitPlaceholders } from './placeholders'
import { getFieldButton, type TemplateTextField } from './template-fields'

const BLANK = '___'
const EXCERPT_WORD_COUNT = 3
const SENTENCE_END_PATTERN = /[.!?؟\n]/

export function getSectionText(template: Template, field: TemplateTextField): string {
  return field.section === 'header' ? (template.headerText ?? '') : template.bodyText
}

function splitTokens(text: string = ''): string[] {
  return text
    .replace(/[*_~`]/g, '')
    .split(/\s+/)
    .filter(Boolean)
}

/** Returns the few words that precede a header or body field in its sentence, as in "Collect it from …"; else null. */
export function getFieldExcerpt(template: Template, field: TemplateTextField): string | null {
  const segments = splitPlaceholders(getSectionText(template, field))
  const index = segments.findIndex((segment) => segment.placeholderName === field.name)
  const precedingText = segments[index - 1]?.text.split(SENTENCE_END_PATTERN).at(-1)
  const tokens = splitTokens(precedingText?.replace(/^[,،:;]/, '')).slice(-EXCERPT_WORD_COUNT)
  return tokens.length > 0 ? `${tokens.join(' ')} …` : null
}

/** Returns the template text that contains `field`, with the field written as `___`. */
export function getFieldContext(template: Template, field: TemplateTextField): string {
  const button = getFieldButton(template, field)
  if (button) return `${button.text ?? button.type} ${BLANK}`
  return fillPlaceholders(getSectionText(template, field), { [field.name]: BLANK })
}
