import type { TFunction } from 'i18next'
import * as z from 'zod'

import type { MediaSource } from '@/features/media/schemas/media.schema'

import { getButtonValue } from '../utils/button-link'
import { getNameValue } from '../utils/name-fields'
import {
  getEditableTextFields,
  getFieldButton,
  getOneTimeCodeField,
  getTemplateTextFields,
  type TemplateTextField
} from '../utils/template-fields'
import { validateTemplateParameters, type TemplateIssue } from '../utils/template-validation'
import type { Template, TemplateParameters } from './template.schema'

export interface TemplateFormValues {
  media: MediaSource | null
  /** By field key. */
  texts: Record<string, string>
}

/** Every field starts empty, except those that ask for the recipient's name. */
export function createInitialFormValues(template: Template, contactName: string | null): TemplateFormValues {
  const texts = getEditableTextFields(template).map((field) => [field.key, getNameValue(template, field, contactName)])
  return { media: null, texts: Object.fromEntries(texts) }
}

export function createTemplateParameters(template: Template, texts: TemplateFormValues['texts']): TemplateParameters {
  function getFieldValue(field: TemplateTextField): string {
    const button = getFieldButton(template, field)
    if (!button) return texts[field.key]?.trim() ?? ''
    return getButtonValue(button, texts[(getOneTimeCodeField(template) ?? field).key] ?? '')
  }

  function getSectionValues(section: TemplateTextField['section']): Record<string, string> {
    const fields = getTemplateTextFields(template).filter((field) => field.section === section)
    return Object.fromEntries(fields.map((field) => [field.name, getFieldValue(field)]))
  }

  return {
    templateId: template.id,
    header: getSectionValues('header'),
    body: getSectionValues('body'),
    buttons: getSectionValues('buttons')
  }
}

export function validateFormValues(template: Template, { media, texts }: TemplateFormValues): TemplateIssue[] {
  const issues = validateTemplateParameters(template, createTemplateParameters(template, texts), media?.mime ?? null)
  const inputKeys = ['media', ...getEditableTextFields(template).map(({ key }) => key)]
  return issues.filter(({ fieldKey }) => inputKeys.includes(fieldKey))
}

export function formatIssue(issue: TemplateIssue, t: TFunction<'templates'>): string {
  return t(`issues.${issue.code}`, issue)
}

export function createTemplateFormSchema(
  template: Template,
  t: TFunction<'templates'>
): z.ZodType<TemplateFormValues, TemplateFormValues> {
  return z
    .object({ media: z.custom<MediaSource | null>(), texts: z.record(z.string(), z.string()) })
    .superRefine((values, context) => {
      for (const issue of validateFormValues(template, values)) {
        const path = issue.fieldKey === 'media' ? ['media'] : ['texts', issue.fieldKey]
        context.addIssue({ code: 'custom', path, message: formatIssue(issue, t) })
      }
    })
}
