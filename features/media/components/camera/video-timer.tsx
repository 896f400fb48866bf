import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

const REFRESH_INTERVAL_MS = 250

export function VideoTimer({ startTimeMs }: { startTimeMs: number }): ReactElement {
  const { formatTimer } = useFormatter()
  const [durationMs, setDurationMs] = useState(0)

  useEffect(() => {
    const timer = setInterval(() => setDurationMs(Date.now() - startTimeMs), REFRESH_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [startTimeMs])

  return (
    <View className='rounded-full bg-danger-fill px-3 py-1'>
      <Text variant='heading' color='onFill' role='timer' hasTabularDigits>
        {formatTimer(durationMs)}
      </Text>
    </View>
  )
}
