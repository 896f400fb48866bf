import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import type { AssigneeWorkload } from '@/features/chats/schemas/workload.schema'
import { mergeClassNames } from '@/lib/ui/class-names'

const SEGMENT_CLASSES = { waiting: 'bg-action-fill', answered: 'bg-action-text/40' }

interface WorkloadBarProps {
  workload: AssigneeWorkload
  /** The number of open chats that fills the bar. */
  maxOpenCount: number
}

export function WorkloadBar({ workload: { openCount, waitingCount }, maxOpenCount }: WorkloadBarProps): ReactElement {
  return (
    <View aria-hidden className='my-0.5 h-1.5 flex-row overflow-hidden rounded-full bg-surface-muted'>
      <View className={SEGMENT_CLASSES.waiting} style={{ flexGrow: waitingCount }} />
      <View className={SEGMENT_CLASSES.answered} style={{ flexGrow: Math.max(0, openCount - waitingCount) }} />
      <View style={{ flexGrow: maxOpenCount - openCount }} />
    </View>
  )
}

export function WorkloadLegend(): ReactElement {
  const { t } = useTranslation('team')

  return (
    <View aria-hidden className='flex-row gap-3'>
      {(['waiting', 'answered'] as const).map((segment) => (
        <View key={segment} className='flex-row items-center gap-1.5'>
          <View className={mergeClassNames('h-2 w-2 rounded-full', SEGMENT_CLASSES[segment])} />
          <Text variant='label' color='textMuted'>
            {t(segment)}
          </Text>
        </View>
      ))}
    </View>
  )
}
