import { Fragment, type ReactElement } from 'react'

import { useIsRtl } from '@/hooks/use-is-rtl'
import { isolateHandle } from '@/i18n/bidi'
import { findMatchRanges, type SearchQuery } from '@/lib/text-search'

import { Text, TextSpan, type TextProps } from '../ui/text'

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string
  query: SearchQuery
}

export function HighlightedText({ text, query, ...textProps }: HighlightedTextProps): ReactElement {
  const displayText = useIsRtl() ? isolateHandle(text) : text
  const ranges = findMatchRanges(displayText, query)

  return (
    <Text {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {displayText.slice(ranges[index - 1]?.end ?? 0, start)}
          <TextSpan color='text' className='rounded bg-search-match'>
            {displayText.slice(start, end)}
          </TextSpan>
        </Fragment>
      ))}
      {displayText.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  )
}
