import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min'

import { removeFormatCharacters } from '@/lib/text/text-search'

/**
 * Returns `input` in E.164 form, or null if it is not a valid number.
 * `defaultCountry` (ISO 3166-1 alpha-2) applies to a number without a country code.
 */
export function normalizePhoneNumber(input: string, defaultCountry?: string | null): string | null {
  const country = defaultCountry && isSupportedCountry(defaultCountry) ? defaultCountry : undefined
  const text = removeFormatCharacters(input.normalize('NFKC')).trim()
  // Customers write 00 for "+" even when `defaultCountry` has another international prefix.
  const candidates = [text, text.replace(/^00/, '+')].map((value) => parsePhoneNumberFromString(value, country))
  return candidates.find((phoneNumber) => phoneNumber?.isValid())?.number ?? null
}

/** Groups the digits of an E.164 number, as in `+1 202 555 0142`. Returns an unparsable `phone` unchanged. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
}
