import { getBaseLanguage } from '@/lib/text/language-tag'
import { matchesSearchQuery, normalizeSearchText, type SearchQuery } from '@/lib/text/text-search'

import type { Template } from '../schemas/template.schema'

/** Returns the base language of `languageTag` if a template has it; otherwise null, which selects every language. */
export function findTemplateLanguage(templates: Template[], languageTag: string | null): string | null {
  const language = languageTag && getBaseLanguage(languageTag)
  return templates.some((template) => getBaseLanguage(template.language) === language) ? language : null
}

/** Returns the base languages of `templates`, with the chat's first so that its chip is visible without scrolling. */
export function getTemplateLanguages(templates: Template[], chatLanguage: string | null): string[] {
  const languages = templates.map((template) => getBaseLanguage(template.language)).sort()
  const firstLanguage = findTemplateLanguage(templates, chatLanguage)
  return [...new Set(firstLanguage === null ? languages : [firstLanguage, ...languages])]
}

export function filterTemplates(templates: Template[], language: string | null, query: SearchQuery): Template[] {
  return templates.filter(
    (template) =>
      (language === null || getBaseLanguage(template.language) === language) &&
      matchesSearchQuery(normalizeSearchText([template.name, template.headerText, template.bodyText].join('\n')), query)
  )
}
