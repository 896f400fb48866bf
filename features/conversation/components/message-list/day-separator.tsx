import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

export function DaySeparator({ timestamp }: { timestamp: string }): ReactElement {
  const { formatDay } = useFormatter()
  const label = useClock((nowMs) => formatDay(timestamp, nowMs))
  return (
    <View className='mt-2 self-center rounded-full bg-surface-elevated px-3 py-1'>
      <Text variant='caption' color='textMuted' role='heading'>
        {label}
      </Text>
    </View>
  )
}
