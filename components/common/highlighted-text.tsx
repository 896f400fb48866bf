import { createContext, Fragment, type ReactElement, type ReactNode, useContext } from 'react'

import { useIsRtl } from '@/hooks/use-is-rtl'
import { isolateNumbers } from '@/i18n/bidi'
import { EMPTY_QUERY, findMatchRanges, type SearchQuery } from '@/lib/text/text-search'

import { Text, TextSpan, type TextProps } from '../ui/text'

/** The query whose matches the messages below this context highlight. */
export const HighlightQueryContext = createContext(EMPTY_QUERY)

export function useHighlightQuery(): SearchQuery {
  return useContext(HighlightQueryContext)
}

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

/** Marks the matches of `query` in `text`. `renderText` renders the parts between them. */
export function highlightMatches(
  text: string,
  query: SearchQuery,
  renderText: (text: string) => ReactNode = (part) => part
): ReactNode {
  const ranges = findMatchRanges(text, query)
  if (ranges.length === 0) return renderText(text)

  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {renderText(text.slice(ranges[index - 1]?.end ?? 0, start))}
          <TextSpan color='text' className='rounded bg-search-match'>
            {text.slice(start, end)}
          </TextSpan>
        </Fragment>
      ))}
      {renderText(text.slice(ranges.at(-1)?.end))}
    </>
  )
}

export function HighlightedText({ text, query, placeholderPattern, ...textProps }: HighlightedTextProps): ReactElement {
  const displayText = isolateNumbers(text, useIsRtl())
  return (
    <Text {...textProps}>
      {highlightMatches(displayText, query, (part) => tintPlaceholders(part, placeholderPattern))}
    </Text>
  )
}
