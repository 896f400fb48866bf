import type { TFunction } from 'i18next'

import type { Template, TemplateButton } from '../schemas/template.schema'
import { getFieldExcerpt } from './field-context'
import { formatIdentifier } from './format-identifier'
import { getFieldButton, getOneTimeCodeField, type TemplateTextField } from './template-fields'

const BUTTON_LABEL_KEYS: Partial<Record<TemplateButton['type'], 'link' | 'code'>> = {
  url: 'link',
  copy_code: 'code',
  otp: 'code'
}

/** Labels a named field by its name, and a numbered one by its number and the text that precedes it. */
export function getFieldLabel(template: Template, field: TemplateTextField, t: TFunction<'templates'>): string {
  const button = getFieldButton(template, field)
  if (button) {
    const label = t(`fields.${BUTTON_LABEL_KEYS[button.type] ?? 'button'}`)
    return button.text ? t('fields.withExcerpt', { label, excerpt: button.text }) : label
  }
  if (field.key === getOneTimeCodeField(template)?.key) return t('fields.oneTimeCode')

  const isHeader = field.section === 'header'
  if (!/^\d+$/.test(field.name)) {
    const name = formatIdentifier(field.name)
    return isHeader ? t('fields.namedHeader', { name }) : name
  }

  const label = t(isHeader ? 'fields.header' : 'fields.body', { name: field.name })
  const excerpt = getFieldExcerpt(template, field)
  return excerpt === null ? label : t('fields.withExcerpt', { label, excerpt })
}
