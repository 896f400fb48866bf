import { type Parser, ParsingComponents } from 'chrono-node/pt'

import { findWordIndex, MONTH_SOURCE, MONTH_SOURCES } from './vocabulary'

const MONTH_PATTERN = new RegExp(String.raw`(?<=\b(?:em|para|pra) )${MONTH_SOURCE}\b`, 'i')

/** chrono-node has no Portuguese parser for a delay, such as "daqui a 3 dias". */
export const portugueseDelayParsers = Object.entries({
  minute: 'min(?:utos?)?',
  hour: 'h(?:oras?)?',
  day: 'dias?',
  week: 'semanas?',
  month: 'm[eê]s(?:es)?',
  year: 'anos?'
}).map(([unit, unitSource]): Parser => {
  const pattern = new RegExp(String.raw`\b(?:em|daqui(?: a)?|dentro de) (\d{1,3}) ?${unitSource}\b`, 'i')
  return {
    pattern: () => pattern,
    extract: ({ reference }, [, count]) =>
      ParsingComponents.createRelativeFromReference(reference, { [unit]: Number(count) })
  }
})

/** A month alone gets no chip, but `isPartialPhrase` needs its result to reject "em março, no dia 5". */
export const portugueseMonthParser: Parser = {
  pattern: () => MONTH_PATTERN,
  extract: (context, [name]) =>
    context.createParsingComponents({ month: findWordIndex(MONTH_SOURCES, name) + 1 }).imply('day', 1)
}
