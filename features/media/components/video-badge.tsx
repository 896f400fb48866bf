import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import type { MediaSource } from '../schemas/media.schema'

/** The duration of a video, or its size if that is unknown, in the corner of its image. */
export function VideoBadge({ source }: { source: MediaSource }): ReactElement {
  const { formatTimer, formatByteSize } = useFormatter()
  return (
    <View className='absolute bottom-1.5 start-1.5 flex-row items-center gap-1 rounded-full bg-scrim/60 px-2 py-0.5'>
      <Icon name='videocam' size={13} color='onFill' />
      <Text variant='caption' color='onFill' hasTabularDigits>
        {source.durationMs ? formatTimer(source.durationMs) : formatByteSize(source.sizeBytes)}
      </Text>
    </View>
  )
}
