import { Fragment, type ReactElement, type ReactNode } from 'react'

import { useIsRtl } from '@/hooks/use-is-rtl'
import { isolateHandle } from '@/i18n/bidi'
import { findMatchRanges, type SearchQuery } from '@/lib/text/text-search'

import { Text, TextSpan, type TextProps } from '../ui/text'

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string
  query: SearchQuery
  /** Tints the placeholders outside the matches. Its one capture group spans a whole placeholder. */
  placeholderPattern?: RegExp
}

function tintPlaceholders(text: string, pattern: RegExp | undefined): ReactNode {
  if (pattern === undefined) return text
  // `split` puts each captured placeholder at an odd index.
  return text.split(pattern).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <TextSpan key={index} color='actionText' className='rounded bg-action-container'>
        {part}
      </TextSpan>
    )
  )
}

export function HighlightedText({ text, query, placeholderPattern, ...textProps }: HighlightedTextProps): ReactElement {
  const displayText = useIsRtl() ? isolateHandle(text) : text
  const ranges = findMatchRanges(displayText, query)

  return (
    <Text {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {tintPlaceholders(displayText.slice(ranges[index - 1]?.end ?? 0, start), placeholderPattern)}
          <TextSpan color='text' className='rounded bg-search-match'>
            {displayText.slice(start, end)}
          </TextSpan>
        </Fragment>
      ))}
      {tintPlaceholders(displayText.slice(ranges.at(-1)?.end ?? 0), placeholderPattern)}
    </Text>
  )
}
