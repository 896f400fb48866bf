import type { RewriteRule } from './rewrite-text'
import { DAY_END_SOURCE, WEEKDAY_SOURCE } from './vocabulary'

/** A two-digit month that is unlikely as minutes or cents, which are mostly multiples of 5. */
const UNROUND_MONTH_SOURCE = '(?:0[1-46-9]|1[12])'

/** Turns "21.02" into "21/02" where it is not a price or a time. chrono-node reads dots only in a date with a year. */
export const NUMERIC_DATE_RULES: RewriteRule[] = [
  [new RegExp(String.raw`\.(?<=\b(?:on|el|d[ií]a) \d\d?\.)(?=(?!15|30)\d\d${DAY_END_SOURCE})`, 'gi'), '/'],
  [
    new RegExp(
      String.raw`\.(?<=\b(?:by|for|until|before|deliver|hasta|até|${WEEKDAY_SOURCE}),? \d\d?\.)(?=${UNROUND_MONTH_SOURCE}${DAY_END_SOURCE})`,
      'gi'
    ),
    '/'
  ],
  [new RegExp(String.raw`\.(?<=^\d\d?\.)(?=${UNROUND_MONTH_SOURCE}(?:\??$| at \d))`, 'gi'), '/'],
  [new RegExp(String.raw`\.(?<=${WEEKDAY_SOURCE},? \d\d?\.)(?=[1-9]${DAY_END_SOURCE})`, 'gi'), '/']
]
