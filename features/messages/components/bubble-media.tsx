import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ContentType } from '@/features/media/components/content/content-props'
import { MediaContent } from '@/features/media/components/media-content'

import type { MessageContentProps } from './message-content-props'
import { getBubbleMetadata, MessageMetadata } from './message-metadata'

/** A message's photo, video, voice note, file or sticker. */
export function BubbleMedia({
  type,
  message,
  uploadProgress,
  onCancelUpload,
  onLongPress
}: MessageContentProps & { type: ContentType }): ReactElement {
  return (
    <View className={type === 'audio' ? 'p-1' : 'px-1 pt-1'}>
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
        metadata={<MessageMetadata {...getBubbleMetadata(message)} />}
      />
    </View>
  )
}
