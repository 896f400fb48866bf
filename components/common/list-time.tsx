import type { ReactElement } from 'react'

import type { ColorToken } from '@/constants/colors'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { Text } from '../ui/text'

/** The time or day at the end of a list row. It follows the clock without rendering its row again. */
export function ListTime({ timestamp, color = 'textMuted' }: { timestamp: string; color?: ColorToken }): ReactElement {
  const { formatListTime } = useFormatter()
  const time = useClock((nowMs) => formatListTime(timestamp, nowMs))

  return (
    <Text variant='label' color={color}>
      {time}
    </Text>
  )
}
