import type { ReactElement } from 'react'

import { BubbleText } from './bubble-text'
import type { MessageContentProps } from './message-content-props'
import { getBubbleMetadata, MessageMetadata } from './message-metadata'

/** The last line under a bubble's media or card: the caption, if there is one, and the time. */
export function BubbleCaption({ message, translation, onLongPress }: MessageContentProps): ReactElement {
  const metadata = getBubbleMetadata(message)
  if (!message.body) return <MessageMetadata {...metadata} className='self-end px-2.5 pb-1.5 pt-1' />
  return (
    <BubbleText
      text={message.body}
      metadata={metadata}
      translation={translation}
      onLinkLongPress={onLongPress}
      className='pt-1.5'
    />
  )
}
