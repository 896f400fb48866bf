import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MediaViewerProvider } from '@/features/media/components/viewer/media-viewer-provider'
import { MessageBubble } from '@/features/messages/components/message-bubble'
import type { Message } from '@/features/messages/schemas/message.schema'
import { getTimelineMessage } from '@/features/messages/utils/timeline-message'

import { BubbleColumn } from './bubble-column'
import { HistorySkeleton } from './history-skeleton'

/** The message that the chat was opened at, shown while the history loads. */
export function TargetPreview({ message, contactName }: { message: Message; contactName: string }): ReactElement {
  return (
    <MediaViewerProvider getSources={() => (message.media ? [message.media] : [])}>
      <HistorySkeleton />
      <View testID='target-preview' className='px-3 pb-2.5'>
        <BubbleColumn message={message}>
          <MessageBubble message={getTimelineMessage(message)} contactName={contactName} />
        </BubbleColumn>
      </View>
    </MediaViewerProvider>
  )
}
