import { getMediaType, isConversionRequired } from '@/features/media/utils/media-type'
import { countCharacters } from '@/lib/text/text-length'

import type { Template, TemplateParameters } from '../schemas/template.schema'
import { isForeignLink } from './button-link'
import { getSectionText } from './field-context'
import { fillPlaceholders, getPlaceholderValue } from './placeholders'
import {
  getFieldButton,
  getOneTimeCodeField,
  getTemplateFields,
  type HeaderMediaType,
  type TemplateTextField
} from './template-fields'

const MAX_HEADER_LENGTH = 60
const MAX_BODY_LENGTH = 1024
const MAX_COPY_CODE_LENGTH = 20
const MAX_ONE_TIME_CODE_LENGTH = 15
const MAX_BUTTON_PARAMETER_LENGTH = 2000

type FieldIssue =
  | { code: 'required' | 'mediaRequired' | 'mediaType' | 'lineBreak' | 'tab' | 'consecutiveSpaces' | 'foreignLink' }
  | { code: 'headerTooLong' | 'bodyTooLong' | 'valueTooLong'; length: number; maxLength: number }

export type TemplateIssue = FieldIssue & { fieldKey: string }

function validateMedia(mediaType: HeaderMediaType, mime: string | null): FieldIssue | null {
  if (mime === null) return { code: 'mediaRequired' }
  return getMediaType(mime) === mediaType && !isConversionRequired(mime) ? null : { code: 'mediaType' }
}

function validateWhitespace(value: string): FieldIssue | null {
  if (value === '') return { code: 'required' }
  if (/[\n\v\f\r\u0085\u2028\u2029]/.test(value)) return { code: 'lineBreak' }
  if (value.includes('\t')) return { code: 'tab' }
  return / {5}/.test(value) ? { code: 'consecutiveSpaces' } : null
}

function validateLink(template: Template, field: TemplateTextField, value: string): FieldIssue | null {
  const button = getFieldButton(template, field)
  return button && isForeignLink(button, value) ? { code: 'foreignLink' } : null
}

/** Returns null for a value that is limited only by the length of its filled text. */
function getMaxValueLength(template: Template, field: TemplateTextField): number | null {
  if (field.key === getOneTimeCodeField(template)?.key) return MAX_ONE_TIME_CODE_LENGTH
  const button = getFieldButton(template, field)
  if (!button) return null
  return button.type === 'copy_code' ? MAX_COPY_CODE_LENGTH : MAX_BUTTON_PARAMETER_LENGTH
}

function validateLength(
  template: Template,
  field: TemplateTextField,
  values: Record<string, string>
): FieldIssue | null {
  const value = getPlaceholderValue(values, field.name)
  const maxValueLength = getMaxValueLength(template, field)
  if (maxValueLength !== null) {
    const length = countCharacters(value)
    return length > maxValueLength ? { code: 'valueTooLong', length, maxLength: maxValueLength } : null
  }

  // The header and body limits apply to the filled text; the issue is reported on the section's longest value.
  if (Object.values(values).some((otherValue) => otherValue.trim().length > value.length)) return null
  const isHeader = field.section === 'header'
  const length = countCharacters(fillPlaceholders(getSectionText(template, field), values))
  const maxLength = isHeader ? MAX_HEADER_LENGTH : MAX_BODY_LENGTH
  return length > maxLength ? { code: isHeader ? 'headerTooLong' : 'bodyTooLong', length, maxLength } : null
}

function validateText(template: Template, field: TemplateTextField, values: Record<string, string>): FieldIssue | null {
  const value = getPlaceholderValue(values, field.name)
  return validateWhitespace(value) ?? validateLink(template, field, value) ?? validateLength(template, field, values)
}

/** Returns at most one issue per field; an empty array means that the template can be sent. */
export function validateTemplateParameters(
  template: Template,
  parameters: TemplateParameters,
  headerMime: string | null
): TemplateIssue[] {
  return getTemplateFields(template).flatMap((field) => {
    const issue =
      field.kind === 'media'
        ? validateMedia(field.mediaType, headerMime)
        : validateText(template, field, parameters[field.section])
    return issue ? { ...issue, fieldKey: field.key } : []
  })
}
