import { getBaseLanguage } from '@/lib/language-tag'
import { matchesSearchQuery, normalizeSearchText, type SearchQuery } from '@/lib/text-search'

import type { Template } from '../schemas/template.schema'

export function getTemplateLanguages(templates: Template[]): string[] {
  return [...new Set(templates.map((template) => getBaseLanguage(template.language)))].sort()
}

/** Returns the chat's base language if a template has it; otherwise null, which selects every language. */
export function getDefaultTemplateLanguage(templates: Template[], chatLanguage: string | null): string | null {
  const language = chatLanguage && getBaseLanguage(chatLanguage)
  return language && getTemplateLanguages(templates).includes(language) ? language : null
}

export function filterTemplates(templates: Template[], language: string | null, query: SearchQuery): Template[] {
  return templates.filter(
    (template) =>
      (language === null || getBaseLanguage(template.language) === language) &&
      matchesSearchQuery(normalizeSearchText([template.name, template.headerText, template.bodyText].join('\n')), query)
  )
}
