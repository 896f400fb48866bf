import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { ContentType } from '@/features/media/components/content/content-props'
import { MediaContent } from '@/features/media/components/media-content'

import type { MessageContentProps } from './message-content-props'

interface BubbleMediaProps extends MessageContentProps {
  type: ContentType
  /** The time and status, if no caption follows to show them. */
  metadata?: ReactNode
  /** Sets the padding. */
  className?: string
}

/** A message's photo, video, voice note, file or sticker. */
export function BubbleMedia({
  type,
  message,
  uploadProgress,
  onCancelUpload,
  onLongPress,
  metadata,
  className = 'px-1 pt-1'
}: BubbleMediaProps): ReactElement {
  return (
    <View className={className}>
      <MediaContent
        // List rows are recycled, and the content has loading and playback state.
        key={message.key}
        type={type}
        media={message.media}
        attachment={message.attachment}
        direction={message.direction}
        uploadProgress={uploadProgress}
        onCancelUpload={message.status === 'pending' ? onCancelUpload : undefined}
        onLongPress={onLongPress}
        metadata={metadata}
      />
    </View>
  )
}
