import { type CountryCode, findPhoneNumbersInText } from 'libphonenumber-js/min'

import type { TextLink } from './web-links'

/** Spares most messages the slower search. */
const SEVEN_DIGITS_PATTERN = /(\p{Nd}\P{Nd}{0,3}){7}/u
const DATE_PATTERN = /^(\d{1,2}[./-]\d{1,2}[./-]\d{4}|\d{4}[./-]\d{1,2}[./-]\d{1,2})\b/
const CONTEXT_LENGTH = 30
/** These two match the end of the text before a number, in the app's languages. */
const REFERENCE_LABEL_PATTERN =
  /(#|\b(order|invoice|ref|tracking|booking|account|code|pedido|orden|fac?tura|cuenta|conta|c[oó]digo|cpf)|طلب|فاتورة)\P{Nd}{0,14}$/iu
const PHONE_LABEL_PATTERN =
  /(\b(call|ring|phone|mobile|cell|tel|whatsapp|ll[aá]ma|m[oó]vil|celular|lig[au]|fone|my number|mi n[uú]mero|meu n[uú]mero)|اتصل|هاتف|جوال|رقمي)\P{Nd}{0,20}$/iu

/** Many order numbers are also valid national phone numbers, so those need separators or a word such as "call". */
function isWrittenAsPhoneNumber(numberText: string, precedingText: string): boolean {
  if (numberText.includes('+')) return true
  if (DATE_PATTERN.test(numberText) || REFERENCE_LABEL_PATTERN.test(precedingText)) return false
  return /\P{Nd}/u.test(numberText) || PHONE_LABEL_PATTERN.test(precedingText)
}

/** Returns the phone numbers in `text` as `tel:` links. Without `country`, only those with a country code are found. */
export function findPhoneLinks(text: string, country?: CountryCode): TextLink[] {
  if (!SEVEN_DIGITS_PATTERN.test(text)) return []
  return findPhoneNumbersInText(text, { defaultCountry: country })
    .filter(({ startsAt, endsAt }) =>
      isWrittenAsPhoneNumber(text.slice(startsAt, endsAt), text.slice(Math.max(0, startsAt - CONTEXT_LENGTH), startsAt))
    )
    .map(({ number, startsAt, endsAt }) => ({ url: `tel:${number.number}`, startIndex: startsAt, endIndex: endsAt }))
}
