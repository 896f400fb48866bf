import type { Template, TemplateButton } from '../schemas/template.schema'
import { getPlaceholderNames } from './placeholders'

export type HeaderMediaType = 'image' | 'video' | 'file'

interface TemplateMediaField {
  kind: 'media'
  key: 'media'
  mediaType: HeaderMediaType
}

export interface TemplateTextField {
  kind: 'text'
  /** Unique within the template. */
  key: string
  /** The field's value is `parameters[section][name]`. */
  section: 'header' | 'body' | 'buttons'
  name: string
}

export type TemplateField = TemplateMediaField | TemplateTextField

function hasParameter(button: TemplateButton): boolean {
  return button.hasParam || button.type === 'otp' || getPlaceholderNames(button.url).length > 0
}

function createTextField(section: TemplateTextField['section'], name: string): TemplateTextField {
  return { kind: 'text', key: `${section}_${name}`, section, name }
}

export function getHeaderMediaType({ headerType }: Template): HeaderMediaType | null {
  if (headerType === 'image' || headerType === 'video') return headerType
  return headerType === 'document' ? 'file' : null
}

function getHeaderFields(template: Template): TemplateField[] {
  const mediaType = getHeaderMediaType(template)
  if (mediaType) return [{ kind: 'media', key: 'media', mediaType }]
  if (template.headerType !== 'text') return []
  return getPlaceholderNames(template.headerText).map((name) => createTextField('header', name))
}

/** Returns one entry per required input: header, body, then buttons. Each section numbers its placeholders separately. */
export function getTemplateFields(template: Template): TemplateField[] {
  return [
    ...getHeaderFields(template),
    ...getPlaceholderNames(template.bodyText).map((name) => createTextField('body', name)),
    ...template.buttons.flatMap((button, index) => (hasParameter(button) ? createTextField('buttons', `${index}`) : []))
  ]
}

export function getTemplateTextFields(template: Template): TemplateTextField[] {
  return getTemplateFields(template).filter((field) => field.kind === 'text')
}

/** Returns the body's field of an authentication template, whose buttons repeat its value. Undefined for any other. */
export function getOneTimeCodeField({ category, bodyText }: Template): TemplateTextField | undefined {
  if (category.toLowerCase() !== 'authentication') return undefined
  const [name, ...otherNames] = getPlaceholderNames(bodyText)
  return name !== undefined && otherNames.length === 0 ? createTextField('body', name) : undefined
}

/** Returns the text fields that the user fills in. A one-time code is asked for once. */
export function getEditableTextFields(template: Template): TemplateTextField[] {
  const fields = getTemplateTextFields(template)
  return getOneTimeCodeField(template) ? fields.filter(({ section }) => section !== 'buttons') : fields
}

export function getFieldButton(template: Template, field: TemplateTextField): TemplateButton | undefined {
  return field.section === 'buttons' ? template.buttons[Number(field.name)] : undefined
}
