import type { CountryCode } from 'libphonenumber-js/min'
import { createContext, Fragment, type ReactElement, type ReactNode, useContext } from 'react'
import { Platform, type TextStyle } from 'react-native'

import { isolateDigitGroups } from '@/lib/text/text-direction'
import { parseFormattedText, type SpanStyle } from '@/lib/text/text-formatting'
import { ignoreDoubleTap } from '@/lib/ui/double-tap'

import { TextSpan } from '../ui/text'
import { highlightMatches, useHighlightQuery } from './highlighted-text'
import { openTextLink } from './open-link'

const SPAN_STYLES: Record<SpanStyle, TextStyle> = {
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
  monospace: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) }
}
const LINK_STYLE: TextStyle = { textDecorationLine: 'underline' }

/** The country of the phone numbers that are written without a country code. */
export const PhoneCountryContext = createContext<CountryCode | undefined>(undefined)

export interface FormattedSpansProps {
  text: string
  /** Renders the characters of each span, for example to highlight a part of them. */
  renderText?: (text: string) => ReactNode
  /** A link takes the touch from an enclosing pressable, so it needs that pressable's handler too. */
  onLinkLongPress?: () => void
}

/** The styles and links of `text`. It belongs inside a `Text`. */
export function FormattedSpans({
  text,
  hasRtlText,
  renderText,
  onLinkLongPress
}: FormattedSpansProps & { hasRtlText: boolean }): ReactElement[] {
  const highlightQuery = useHighlightQuery()
  const phoneCountry = useContext(PhoneCountryContext)

  return parseFormattedText(text, phoneCountry).map(({ text: spanText, styles, url }, index) => {
    const content = highlightMatches(hasRtlText ? isolateDigitGroups(spanText) : spanText, highlightQuery, renderText)
    const spanStyles = styles.map((spanStyle) => SPAN_STYLES[spanStyle])
    if (url !== undefined) {
      return (
        <TextSpan
          key={index}
          role='link'
          color='bubbleLink'
          style={[spanStyles, LINK_STYLE]}
          onPress={ignoreDoubleTap(() => openTextLink(url))}
          onLongPress={onLinkLongPress}
        >
          {content}
        </TextSpan>
      )
    }
    if (styles.length === 0) return <Fragment key={index}>{content}</Fragment>
    return (
      <TextSpan key={index} style={spanStyles}>
        {content}
      </TextSpan>
    )
  })
}
