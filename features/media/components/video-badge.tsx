import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import type { MediaSource } from '../schemas/media.schema'

/** Marks an image as a video, with its duration if that is known. */
export function VideoBadge({ source }: { source: MediaSource }): ReactElement {
  const { formatTimer } = useFormatter()
  return (
    <View className='absolute bottom-1 start-1 flex-row items-center gap-1 rounded-full bg-scrim/60 px-1.5 py-0.5'>
      <Icon name='videocam' size={13} color='onFill' />
      {source.durationMs !== null && (
        <Text variant='tab' color='onFill' hasTabularDigits>
          {formatTimer(source.durationMs)}
        </Text>
      )}
    </View>
  )
}
