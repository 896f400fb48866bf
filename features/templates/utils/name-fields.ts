import { getFirstName } from '@/lib/text/first-name'

import type { Template } from '../schemas/template.schema'
import { getSectionText } from './field-context'
import { splitPlaceholders } from './placeholders'
import type { TemplateTextField } from './template-fields'

const FIRST_NAME_PATTERN = /^(?:(?:customer|client|contact|patient)_?)?(?:first_?name|primer_nombre|primeiro_nome)$/i
const FULL_NAME_PATTERN = /^(?:(?:customer|client|contact|patient|full)_?name|nom(?:br)?e_(?:completo|cliente))$/i
/** These may also stand for a product, a teammate or a time, so only a greeting identifies them as the customer. */
const AMBIGUOUS_NAME_PATTERN = /^(?:\d+|name|nombre|nome|customer|cliente?)$/i

const GREETINGS = [
  'hi|hello|hey|dear|good (?:morning|afternoon|evening)',
  'hola|estimad[oa]|querid[oa]|buenos días|buenas (?:tardes|noches)',
  'olá|oi|prezad[oa]|bom dia|boa (?:tarde|noite)',
  'مرحبا|أهلا|اهلا|عزيزي|عزيزتي'
].join('|')
const GREETING_END_PATTERN = new RegExp(`(?:^|[\\s¡*_])(?:${GREETINGS})[,،]? *[*_]*$`, 'i')
const ARABIC_TANWIN_PATTERN = /\u064b/g

/** Whether `field` directly follows a greeting, as in "Hi {{1}}". */
function isGreeted(template: Template, field: TemplateTextField): boolean {
  const segments = splitPlaceholders(getSectionText(template, field).replace(ARABIC_TANWIN_PATTERN, ''))
  const index = segments.findIndex(({ placeholderName }) => placeholderName === field.name)
  return GREETING_END_PATTERN.test(segments[index - 1]?.text ?? '')
}

/** Returns the part of `contactName` that `field` asks for; an empty string if it asks for something else. */
export function getNameValue(template: Template, field: TemplateTextField, contactName: string | null): string {
  const fullName = contactName?.replace(/\s+/g, ' ').trim() ?? ''
  if (field.section === 'buttons' || !/\p{L}/u.test(fullName)) return ''
  if (FULL_NAME_PATTERN.test(field.name)) return fullName

  const isFirstName =
    FIRST_NAME_PATTERN.test(field.name) || (AMBIGUOUS_NAME_PATTERN.test(field.name) && isGreeted(template, field))
  return isFirstName ? getFirstName(fullName) : ''
}
