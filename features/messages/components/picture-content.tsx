import type { ReactElement } from 'react'

import type { TimelineMessage } from '../utils/timeline-message'
import { BubbleCaption } from './bubble-caption'
import { BubbleMedia } from './bubble-media'
import type { MessageContentProps } from './message-content-props'
import { getBubbleMetadata, MessageMetadata } from './message-metadata'

/** Whether `message` is a photo or video without a caption, whose file still exists. */
export function isBarePicture({ type, body, media, attachment }: TimelineMessage): boolean {
  return (type === 'image' || type === 'video') && !body && (media ?? attachment) !== null
}

interface PictureContentProps extends MessageContentProps {
  type: 'image' | 'video'
  hasHeading: boolean
}

/** A photo or video. Without a caption, the time lies over it. */
export function PictureContent({ hasHeading, ...props }: PictureContentProps): ReactElement {
  if (isBarePicture(props.message)) {
    const metadata = <MessageMetadata {...getBubbleMetadata(props.message)} isOverPicture />
    return <BubbleMedia {...props} metadata={metadata} className={hasHeading ? 'p-1' : 'p-0'} />
  }
  return (
    <>
      <BubbleMedia {...props} />
      <BubbleCaption {...props} />
    </>
  )
}
