import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { MediaThumbnail } from '@/features/media/components/media-thumbnail'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useAuthorName } from '../hooks/use-author-name'
import { useMessagePreview } from '../hooks/use-message-preview'
import type { QuotedMessage } from '../schemas/message.schema'

const THUMBNAIL_SIZE_DP = 44

interface MessageQuoteProps {
  message: QuotedMessage
  contactName: string
  /** Sets the background colour. */
  className: string
}

/** The sender and first line of a quoted message, in a bubble or above the composer. */
export function MessageQuote({ message, contactName, className }: MessageQuoteProps): ReactElement {
  const authorName = useAuthorName(message.authorId)
  const preview = useMessagePreview(message)
  const hasThumbnail = message.type === 'image' || message.type === 'video'

  return (
    <View className={mergeClassNames('min-h-11 flex-row items-center overflow-hidden rounded-md', className)}>
      <View className='w-[3px] self-stretch bg-action-text' />
      <View className='shrink grow px-2 py-1'>
        <Text variant='label' color='bubbleLink' numberOfLines={1} className='font-semibold'>
          {message.direction === 'in' ? contactName : authorName}
        </Text>
        <Text variant='label' color='bubbleMetadata' numberOfLines={1} className='font-normal'>
          {preview}
        </Text>
      </View>
      {hasThumbnail && message.media && <MediaThumbnail source={message.media} size={THUMBNAIL_SIZE_DP} />}
    </View>
  )
}
