import type { ReactNode } from 'react'

import { TextSpan } from '@/components/ui/text'

import { splitPlaceholders } from '../utils/placeholders'

/** Returns the runs of `text` for use inside a `Text`, with each `{{placeholder}}` highlighted. */
export function highlightPlaceholders(text: string): ReactNode {
  return splitPlaceholders(text).map((segment, index) =>
    segment.placeholderName === null ? (
      segment.text
    ) : (
      <TextSpan key={index} className='rounded bg-search-match font-medium'>
        {segment.text}
      </TextSpan>
    )
  )
}
