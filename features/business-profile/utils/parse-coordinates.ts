import { COORDINATE_DIGIT_COUNT, type Coordinates, coordinatesSchema } from '@/lib/location'
import { trimInput } from '@/lib/text/user-input'

export type CoordinatesError = 'invalidCoordinates' | 'linkWithoutCoordinates' | 'ambiguousDirection'

type ParseResult =
  { coordinates: Coordinates; error?: undefined } | { coordinates?: undefined; error: CoordinatesError }

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`
const DECIMAL_PAIR = `${DECIMAL}(?:,|~|%2C|%7E)(?:\\+|%20)*${DECIMAL}`
const LINK_PATTERN = /(?:https?:\/\/|geo:|[a-z\d.-]+\.[a-z]{2,}\/)\S*/i
/** Other services, such as Yandex, put the longitude first under the same parameter names. */
const KNOWN_MAP_PATTERN = /^(?:geo:|(?:https?:\/\/)?(?:[a-z]+\.)?(?:google|apple|waze|bing|openstreetmap|osm)\.)/i

/** Each captures a latitude and a longitude. The forms of a pin come before those of the map's centre. */
const LINK_POSITION_PATTERNS = [
  // Google lists earlier search results before the chosen one.
  `^.*!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|coordinate|destination|daddr|to)=(?:loc:|ll\\.)?${DECIMAL_PAIR}`,
  `/(?:place|search)/${DECIMAL_PAIR}`,
  `(?:^geo:|[?&](?:ll|cp)=|/maps/(?:place/[^/]+/)?@)${DECIMAL_PAIR}`,
  `#map=\\d+/${DECIMAL}/${DECIMAL}`
].map((source) => new RegExp(source, 'i'))

/** Captures the sign, degrees, minutes, seconds and hemisphere. `L` is east in Portuguese. */
const ANGLE = String.raw`([+-]?)(\d{1,3}[.,]\d+|\d{1,3}(?= ?°)) ?°? ?(?:([0-5]?\d(?:[.,]\d+)?)' ?)?(?:([0-5]?\d(?:[.,]\d+)?)" ?)?([NSEWLO]?)`
const ANGLE_GROUP_COUNT = 5
const ANGLE_PAIR_PATTERN = new RegExp(`^\\(?${ANGLE}[,; ]+${ANGLE}\\)?$`, 'i')

function normalizeSymbols(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll('،', ',')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
}

function convertAngle([sign, degrees, minutes, seconds, hemisphere = '']: (string | undefined)[]): number {
  const parseNumber = (text = '0'): number => Number(text.replace(',', '.'))
  const magnitude = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600
  return sign === '-' || /[SW]/i.test(hemisphere) ? -magnitude : magnitude
}

function validateCoordinates(angles: number[]): ParseResult {
  const [latitude, longitude] = angles.map((angle) => Number(angle.toFixed(COORDINATE_DIGIT_COUNT)))
  const coordinates = coordinatesSchema.safeParse({ latitude, longitude }).data
  return coordinates ? { coordinates } : { error: 'invalidCoordinates' }
}

function parseMapLink(link: string): ParseResult {
  const match = LINK_POSITION_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean)
  if (!match || !KNOWN_MAP_PATTERN.test(link)) return { error: 'linkWithoutCoordinates' }
  return validateCoordinates(match.slice(1).map(Number))
}

function parseAnglePair(text: string): ParseResult {
  const groups = ANGLE_PAIR_PATTERN.exec(text)?.slice(1)
  if (!groups) return { error: 'invalidCoordinates' }
  // `O` is west in Spanish, Portuguese and French, but east in German and Dutch.
  if (/O/i.test(text)) return { error: 'ambiguousDirection' }

  const angles = [groups.slice(0, ANGLE_GROUP_COUNT), groups.slice(ANGLE_GROUP_COUNT)].map(convertAngle)
  const isLongitudeFirst = /[EWL].*[NS]/i.test(text)
  return validateCoordinates(isLongitudeFirst ? angles.reverse() : angles)
}

/** Reads pasted coordinates or a map link. A short link is refused, because only its map service can resolve it. */
export function parseCoordinates(input: string): ParseResult {
  const text = normalizeSymbols(trimInput(input))
  const link = LINK_PATTERN.exec(text)?.[0]
  return link === undefined ? parseAnglePair(text) : parseMapLink(link)
}
