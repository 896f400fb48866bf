import type { TFunction } from 'i18next'

import type { Template } from '../schemas/template.schema'
import { getFieldExcerpt } from './field-context'
import { formatIdentifier } from './format-identifier'
import { getFieldButton, type TemplateTextField } from './template-fields'

const BUTTON_LABEL_KEYS = { url: 'link', copy_code: 'code', phone: 'button', quick_reply: 'button' } as const

/** Labels a named field by its name, and a numbered one by its number and the text that precedes it. */
export function getFieldLabel(template: Template, field: TemplateTextField, t: TFunction<'templates'>): string {
  const button = getFieldButton(template, field)
  if (button) {
    return t('fields.withExcerpt', { label: t(`fields.${BUTTON_LABEL_KEYS[button.type]}`), excerpt: button.text })
  }

  const isHeader = field.section === 'header'
  if (!/^\d+$/.test(field.name)) {
    const name = formatIdentifier(field.name)
    return isHeader ? t('fields.namedHeader', { name }) : name
  }

  const label = t(isHeader ? 'fields.header' : 'fields.body', { name: field.name })
  const excerpt = getFieldExcerpt(template, field)
  return excerpt === null ? label : t('fields.withExcerpt', { label, excerpt })
}
