import type { TFunction } from 'i18next'

import { createDateFormatter, type DateFormatter } from './date-formatter'
import { createNumberFormatter, type NumberFormatter } from './number-formatter'

export interface Formatter extends DateFormatter, NumberFormatter {
  locale: string
  /** Null when the device does not report it; the locale's convention then applies. */
  uses24HourClock: boolean | null
}

interface FormatterOptions extends Pick<Formatter, 'locale' | 'uses24HourClock'> {
  t: TFunction
}

export function createFormatter({ locale, uses24HourClock, t }: FormatterOptions): Formatter {
  return {
    locale,
    uses24HourClock,
    ...createDateFormatter(locale, uses24HourClock, t),
    ...createNumberFormatter(locale, t)
  }
}
