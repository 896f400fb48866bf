import { Fragment, type ReactElement, type ReactNode } from 'react'
import { Platform, type TextStyle } from 'react-native'

import { useIsRtl } from '@/hooks/use-is-rtl'
import { getTextDirection } from '@/lib/text/text-direction'
import { parseFormattedText, type SpanStyle } from '@/lib/text/text-formatting'
import { mergeClassNames } from '@/lib/ui/class-names'
import { ignoreDoubleTap } from '@/lib/ui/double-tap'

import { Text, type TextProps, TextSpan } from '../ui/text'
import { highlightMatches, useHighlightQuery } from './highlighted-text'
import { openLink } from './open-link'

const SPAN_STYLES: Record<SpanStyle, TextStyle> = {
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
  monospace: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) }
}
const LINK_STYLE: TextStyle = { textDecorationLine: 'underline' }

export interface FormattedTextProps extends TextProps {
  text: string
  /** Renders the characters of each span, for example to highlight a part of them. */
  renderText?: (text: string) => ReactNode
  /** A link takes the touch from an enclosing pressable, so it needs that pressable's handler too. */
  onLinkLongPress?: () => void
}

/** Message text with its formatting and links, aligned by its own script. `children` follow it on its last line. */
export function FormattedText({
  text,
  renderText,
  onLinkLongPress,
  className,
  style,
  children,
  ...textProps
}: FormattedTextProps): ReactElement {
  const layoutDirection = useIsRtl() ? 'rtl' : 'ltr'
  const highlightQuery = useHighlightQuery()
  const writingDirection = getTextDirection(text)
  // React Native aligns `text-right` to the layout's end edge.
  const alignmentClassName = writingDirection !== layoutDirection && 'text-right'

  return (
    <Text
      {...textProps}
      className={mergeClassNames(alignmentClassName, className)}
      style={[{ writingDirection }, style]}
    >
      {parseFormattedText(text).map(({ text: spanText, styles, url }, index) => {
        const content = highlightMatches(spanText, highlightQuery, renderText)
        const spanStyles = styles.map((spanStyle) => SPAN_STYLES[spanStyle])
        if (url !== undefined) {
          return (
            <TextSpan
              key={index}
              role='link'
              color='bubbleLink'
              style={[spanStyles, LINK_STYLE]}
              onPress={ignoreDoubleTap(() => openLink(url))}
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
      })}
      {children}
    </Text>
  )
}
