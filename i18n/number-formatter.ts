import { millisecondsInSecond, minutesInHour, secondsInMinute } from 'date-fns/constants'
import type { TFunction } from 'i18next'

export interface NumberFormatter {
  /** "4,096" or "2.5"; at most one decimal. */
  formatNumber: (value: number) => string
  /** "7" or "99+". */
  formatBadgeCount: (count: number) => string
  /** "12%" for a `fraction` of 0.12. */
  formatPercent: (fraction: number) => string
  /** "$12.50" for an ISO 4217 `currency`, or "12.50" for null. */
  formatPrice: (amount: number, currency: string | null) => string
  /** "45s", "42m", "5h" or "5h 12m"; rounded down. */
  formatDuration: (durationMs: number) => string
  /** Like `formatDuration`, but keeps the seconds under one hour: "1m 59s". */
  formatPreciseDuration: (durationMs: number) => string
  /** A playback or recording position: "0:07". */
  formatTimer: (durationMs: number) => string
  /** "240 KB" or "4.8 MB". */
  formatByteSize: (sizeBytes: number) => string
}

const MAX_BADGE_COUNT = 99
const BYTE_UNITS = ['bytes', 'kilobytes', 'megabytes'] as const
const BYTE_UNIT_RATIO = 1024
const MAX_SIZE_WITH_DECIMAL = 100

/** Constructing an `Intl.NumberFormat` is slow on Hermes, so each is created on first use and then reused. */
function createNumberFormat(locale: string, options: Intl.NumberFormatOptions): (value: number) => string {
  let intlFormat: Intl.NumberFormat | undefined
  return (value) => {
    intlFormat = intlFormat ?? new Intl.NumberFormat(locale, options)
    return intlFormat.format(value)
  }
}

export function createNumberFormatter(locale: string, t: TFunction): NumberFormatter {
  const formatNumber = createNumberFormat(locale, { maximumFractionDigits: 1 })
  const formatPercent = createNumberFormat(locale, { style: 'percent' })
  const formatTwoDigits = createNumberFormat(locale, { minimumIntegerDigits: 2 })
  const priceFormats = new Map<string | null, (amount: number) => string>()

  function formatPrice(amount: number, currency: string | null): string {
    const formatAmount =
      priceFormats.get(currency) ??
      createNumberFormat(locale, currency ? { style: 'currency', currency } : { minimumFractionDigits: 2 })
    priceFormats.set(currency, formatAmount)
    return formatAmount(amount)
  }

  function formatBadgeCount(count: number): string {
    return count > MAX_BADGE_COUNT ? `${formatNumber(MAX_BADGE_COUNT)}+` : formatNumber(count)
  }

  function formatDuration(durationMs: number): string {
    const totalSeconds = Math.floor(durationMs / millisecondsInSecond)
    if (totalSeconds < secondsInMinute) return t('duration.seconds', { seconds: formatNumber(totalSeconds) })

    const totalMinutes = Math.floor(totalSeconds / secondsInMinute)
    const hours = formatNumber(Math.floor(totalMinutes / minutesInHour))
    const minutes = formatNumber(totalMinutes % minutesInHour)
    if (totalMinutes < minutesInHour) return t('duration.minutes', { minutes })
    if (totalMinutes % minutesInHour === 0) return t('duration.hours', { hours })
    return t('duration.hoursAndMinutes', { hours, minutes })
  }

  function formatPreciseDuration(durationMs: number): string {
    const totalSeconds = Math.floor(durationMs / millisecondsInSecond)
    const minutes = Math.floor(totalSeconds / secondsInMinute)
    const seconds = totalSeconds % secondsInMinute
    if (minutes === 0 || minutes >= minutesInHour || seconds === 0) return formatDuration(durationMs)
    return t('duration.minutesAndSeconds', { minutes: formatNumber(minutes), seconds: formatNumber(seconds) })
  }

  function formatTimer(durationMs: number): string {
    const totalSeconds = Math.floor(durationMs / millisecondsInSecond)
    const minutes = formatNumber(Math.floor(totalSeconds / secondsInMinute))
    return `${minutes}:${formatTwoDigits(totalSeconds % secondsInMinute)}`
  }

  function formatByteSize(sizeBytes: number): string {
    let size = sizeBytes
    for (const unit of BYTE_UNITS) {
      if (Math.round(size) < BYTE_UNIT_RATIO) {
        return t(`size.${unit}`, { size: formatNumber(size < MAX_SIZE_WITH_DECIMAL ? size : Math.round(size)) })
      }
      size /= BYTE_UNIT_RATIO
    }
    return t('size.gigabytes', { size: formatNumber(size) })
  }

  return {
    formatNumber,
    formatBadgeCount,
    formatPercent,
    formatPrice,
    formatDuration,
    formatPreciseDuration,
    formatTimer,
    formatByteSize
  }
}
