import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useIsRtl } from '@/hooks/use-is-rtl'
import { parseTextBlocks } from '@/lib/text/text-blocks'
import { DIRECTION_MARKS, getTextDirection, hasRtlCharacters } from '@/lib/text/text-direction'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Text, type TextProps } from '../ui/text'
import { FormattedSpans, type FormattedSpansProps } from './formatted-spans'

export type FormattedTextProps = TextProps & FormattedSpansProps

/** Message text with its styles, links, lists and quotes, aligned by its own script. `children` end its last line. */
export function FormattedText({
  text,
  renderText,
  onLinkLongPress,
  className,
  style,
  children,
  ...otherProps
}: FormattedTextProps): ReactElement {
  const layoutDirection = useIsRtl() ? 'rtl' : 'ltr'
  const writingDirection = getTextDirection(text)
  const isMirrored = writingDirection !== layoutDirection
  // React Native aligns `text-right` to the layout's end edge.
  const alignmentClassName = isMirrored && 'text-right'
  const textProps = { ...otherProps, style: [{ writingDirection }, style] }
  const spanProps = { renderText, onLinkLongPress, hasRtlText: hasRtlCharacters(text) }
  const blocks = parseTextBlocks(text)

  if (blocks.every(({ kind }) => kind === 'paragraph')) {
    return (
      <Text {...textProps} className={mergeClassNames(alignmentClassName, className)}>
        <FormattedSpans {...spanProps} text={text} />
        {children}
      </Text>
    )
  }
  return (
    <View className={mergeClassNames('gap-0.5', className)}>
      {blocks.map((block, index) => (
        <View key={index} className={mergeClassNames('gap-2', isMirrored ? 'flex-row-reverse' : 'flex-row')}>
          {block.kind === 'quote' && <View className='my-0.5 w-[3px] rounded-full bg-control-border' />}
          {block.kind === 'listItem' && (
            <Text {...textProps} hasTabularDigits>
              {writingDirection === 'rtl' && DIRECTION_MARKS.rtl}
              {block.marker}
            </Text>
          )}
          <Text
            {...textProps}
            color={block.kind === 'quote' ? (textProps.color ?? 'bubbleMetadata') : textProps.color}
            className={mergeClassNames('shrink', alignmentClassName)}
          >
            <FormattedSpans {...spanProps} text={block.text} />
            {index === blocks.length - 1 && children}
          </Text>
        </View>
      ))}
    </View>
  )
}
