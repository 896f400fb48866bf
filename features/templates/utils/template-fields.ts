import type { Template, TemplateButton } from '../schemas/template.schema'
import { getPlaceholderNames } from './placeholders'

export type HeaderMediaType = 'image' | 'video' | 'file'

export interface TemplateMediaField {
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
  return button.hasParam || getPlaceholderNames(button.url).length > 0
}

function createTextField(section: TemplateTextField['section'], name: string): TemplateTextField {
  return { kind: 'text', key: `${section}_${name}`, section, name }
}

export function getHeaderMediaType({ headerType }: Template): HeaderMediaType | null {
  if (headerType === 'none' || headerType === 'text') return null
  return headerType === 'document' ? 'file' : headerType
}

function getHeaderFields(template: Template): TemplateField[] {
  const mediaType = getHeaderMediaType(template)
  if (mediaType) return [{ kind: 'media', key: 'media', mediaType }]
  if (template.headerType === 'none') return []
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

export function getFieldButton(template: Template, field: TemplateTextField): TemplateButton | undefined {
  return field.section === 'buttons' ? template.buttons[Number(field.name)] : undefined
}
