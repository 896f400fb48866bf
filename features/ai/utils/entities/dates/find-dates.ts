import { startOfDay } from 'date-fns/startOfDay'

import { type EntityMatch, maskPattern } from '../entity-match'
import type { DateLocale } from './date-locales'
import { NON_DATE_PHRASE_PATTERN } from './non-date-phrases'
import { isPartialPhrase } from './partial-phrases'
import { resolveShortDelay, resolveTimeOfDay } from './resolve-time'
import { hasDay, isDuration, isPast } from './result-filters'
import { applyRewriteRules } from './rewrite-text'

function findLocaleDates(message: string, sentAt: Date, { chrono, rewriteRules }: DateLocale): EntityMatch[] {
  const { text, sourceIndexes } = applyRewriteRules(maskPattern(message, NON_DATE_PHRASE_PATTERN), rewriteRules)
  // With the time of `sentAt` as the reference, `forwardDate` would move today's date to next year.
  const results = chrono.parse(text, startOfDay(sentAt), { forwardDate: true }).filter((result) => !isDuration(result))
  return results
    .filter((result) => hasDay(result) && !isPast(result, text) && !isPartialPhrase(result, results, text))
    .map((result) => {
      const startIndex = sourceIndexes[result.index]
      const phrase = message
        .slice(startIndex, sourceIndexes[result.index + result.text.length])
        .replace(/^[ ,(]*(?:on |am )?|[ ,.)]+$/gi, '')
      const date = resolveShortDelay(result, chrono, sentAt) ?? resolveTimeOfDay(result, text, sentAt)
      return {
        index: message.indexOf(phrase, startIndex),
        entity: { type: 'date', text: phrase, date, hasTime: result.start.isCertain('hour') }
      }
    })
}

function countCharacters(matches: EntityMatch[]): number {
  return matches.reduce((count, { entity }) => count + entity.text.length, 0)
}

/**
 * Returns the dates in `message` that fall on or after the day of `sentAt`, in the device's time zone. Of several
 * `locales`, the first that parses the most text is used.
 */
export function findDates(message: string, sentAt: Date, locales: DateLocale[]): EntityMatch[] {
  return locales
    .map((locale) => findLocaleDates(message, sentAt, locale))
    .reduce((best, matches) => (countCharacters(matches) > countCharacters(best) ? matches : best), [])
}
