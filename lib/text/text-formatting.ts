import type { CountryCode } from 'libphonenumber-js/min'

import { findPhoneLinks } from './phone-links'
import { replaceTabs } from './text-direction'
import { findWebLinks, type TextLink } from './web-links'

export type SpanStyle = 'bold' | 'italic' | 'strikethrough' | 'monospace'

export interface TextSpan {
  text: string
  styles: SpanStyle[]
  url?: string
}

interface Marker {
  index: number
  style: SpanStyle
}

const STYLE_BY_MARKER: Partial<Record<string, SpanStyle>> = { '*': 'bold', _: 'italic', '~': 'strikethrough' }
const MARKER_PATTERN = /[*_~]/
const MONOSPACE_PATTERN = /```([\s\S]+?)```|`([^`\n]+)`/g
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u

/** Splits message text into spans by `*bold*`, `_italic_`, `~strikethrough~`, backticks and links, in linear time. */
export function parseFormattedText(source: string, phoneCountry?: CountryCode): TextSpan[] {
  return splitByStyles(source)
    .flatMap((span) => splitByLinks(span, findWebLinks(span.text)))
    .flatMap((span) => (span.url ? span : splitByLinks(span, findPhoneLinks(span.text, phoneCountry))))
    .filter((span) => span.text !== '')
}

/** Returns `source` as one line without formatting markers, for previews. */
export function stripFormatting(source: string): string {
  return splitByStyles(source)
    .map((span) => span.text)
    .join('')
    .replace(/\s+/g, ' ')
    .trim()
}

function splitByStyles(source: string): TextSpan[] {
  return splitByMonospace(replaceTabs(source)).flatMap((span) =>
    span.styles.includes('monospace') ? span : splitByMarkers(span.text)
  )
}

function splitByMonospace(text: string): TextSpan[] {
  const spans: TextSpan[] = []
  let startIndex = 0
  for (const match of text.matchAll(MONOSPACE_PATTERN)) {
    spans.push({ text: text.slice(startIndex, match.index), styles: [] })
    spans.push({ text: match[1] ?? match[2] ?? '', styles: ['monospace'] })
    startIndex = match.index + match[0].length
  }
  return [...spans, { text: text.slice(startIndex), styles: [] }]
}

function splitByMarkers(text: string): TextSpan[] {
  const spans: TextSpan[] = []
  let styles: SpanStyle[] = []
  let startIndex = 0
  for (const { index, style } of findPairedMarkers(text)) {
    spans.push({ text: text.slice(startIndex, index), styles })
    styles = styles.includes(style) ? styles.filter((activeStyle) => activeStyle !== style) : [...styles, style]
    startIndex = index + 1
  }
  return [...spans, { text: text.slice(startIndex), styles }]
}

function splitByLinks({ text, styles }: TextSpan, links: TextLink[]): TextSpan[] {
  const spans: TextSpan[] = []
  let startIndex = 0
  for (const link of links) {
    spans.push({ text: text.slice(startIndex, link.startIndex), styles })
    spans.push({ text: text.slice(link.startIndex, link.endIndex), styles, url: link.url })
    startIndex = link.endIndex
  }
  return [...spans, { text: text.slice(startIndex), styles }]
}

/** Returns, by ascending index, the markers that open and close a style on one line and outside links. */
function findPairedMarkers(text: string): Marker[] {
  if (!MARKER_PATTERN.test(text)) return []
  const isInsideLink = createLinkMask(text)
  const openingIndexByStyle = new Map<SpanStyle, number>()
  const markers: Marker[] = []

  for (let index = 0; index < text.length; index++) {
    if (text[index] === '\n') openingIndexByStyle.clear()
    const style = STYLE_BY_MARKER[text.charAt(index)]
    if (style === undefined || isInsideLink[index]) continue

    const [previousCharacter, nextCharacter] = [text.charAt(index - 1), text.charAt(index + 1)]
    const openingIndex = openingIndexByStyle.get(style)
    if (openingIndex !== undefined && index > openingIndex + 1 && isSpanBoundary(previousCharacter, nextCharacter)) {
      markers.push({ index: openingIndex, style }, { index, style })
      openingIndexByStyle.delete(style)
    } else if (isSpanBoundary(nextCharacter, previousCharacter)) {
      openingIndexByStyle.set(style, index)
    }
  }
  return markers.sort((first, second) => first.index - second.index)
}

/** A marker touches the styled text and is not part of a word, so `2*3*4` and `a * b * c` stay literal. */
function isSpanBoundary(innerCharacter: string, outerCharacter: string): boolean {
  return innerCharacter.trim() !== '' && !WORD_CHARACTER_PATTERN.test(outerCharacter)
}

/** Flags each index inside a link. Trailing markers are left out, because they may close a style around the link. */
function createLinkMask(text: string): boolean[] {
  const mask = new Array<boolean>(text.length).fill(false)
  for (const link of findWebLinks(text)) {
    let endIndex = link.endIndex
    while (MARKER_PATTERN.test(text.charAt(endIndex - 1))) endIndex--
    mask.fill(true, link.startIndex, endIndex)
  }
  return mask
}
