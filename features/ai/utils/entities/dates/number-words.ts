import type { RewriteRule } from './rewrite-text'
import { findWordIndex } from './vocabulary'

// Each list has the pattern sources for the numbers from 1, in order, separated by commas.

export const ENGLISH_ORDINALS = `first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh,
  twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth,
  twenty first, twenty second, twenty third, twenty fourth, twenty fifth, twenty sixth, twenty seventh, twenty eighth,
  twenty ninth, thirtieth, thirty first`

const ENGLISH_UNITS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine']
const ENGLISH_TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety']

export const ENGLISH_NUMBERS = [
  ...ENGLISH_UNITS,
  'ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen',
  ...ENGLISH_TENS.flatMap((tens) => [tens, ...ENGLISH_UNITS.map((unit) => `${tens} ${unit}`)])
].join(', ')

export const SPANISH_NUMBERS = `uno, dos, tres, cuatro, cinco, seis, siete, ocho,
  nueve, diez, once, doce, trece, catorce, quince, diecis[eé]is, diecisiete, dieciocho, diecinueve, veinte, veintiuno,
  veintid[oó]s, veintitr[eé]s, veinticuatro, veinticinco, veintis[eé]is, veintisiete, veintiocho, veintinueve, treinta,
  treinta y uno`

export const PORTUGUESE_NUMBERS = `uma?|primeiro, dois|duas, tr[eê]s, quatro, cinco, seis, sete, oito, nove, dez, onze,
  doze, treze, catorze|quatorze, quinze, dez[ea]sseis, dez[ea]ssete, dezoito, dez[ea]nove, vinte, vinte e um,
  vinte e dois, vinte e tr[eê]s, vinte e quatro, vinte e cinco, vinte e seis, vinte e sete, vinte e oito, vinte e nove,
  trinta, trinta e um`

interface NumberRuleOptions {
  /** The source of a pattern that must precede the word. */
  lookbehind?: string
  /** The source of a pattern that must follow the word. */
  lookahead?: string
  /** Appended to the digits. */
  suffix?: string
}

/** Returns a rule that replaces one of `words` with its digits. */
export function createNumberRule(words: string, options: NumberRuleOptions = {}): RewriteRule {
  const { lookbehind = '', lookahead = '', suffix = '' } = options
  const sources = words.replaceAll('ty ', 'ty[ -]').split(/,\s+/)
  // The largest number comes first, so that "vinte e um" is not read as 20.
  const anyWordSource = [...sources].reverse().join('|')
  return [
    new RegExp(String.raw`\b(?<=${lookbehind})(?:${anyWordSource})\b(?=${lookahead})`, 'gi'),
    ([word]) => `${findWordIndex(sources, word) + 1}${suffix}`
  ]
}
