import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import type { AssigneeWorkload } from '@/features/chats/schemas/workload.schema'
import { useFormatter } from '@/hooks/use-formatter'

import { useWorkloadText } from '../hooks/use-workload-text'

interface WorkloadRowProps {
  workload: AssigneeWorkload
  title: string
  /** Follows the title, such as "You" or "Away". */
  annotation?: string
  leading: ReactNode
  bar?: ReactNode
}

/** Opens the open chats of `workload.userId`. */
export function WorkloadRow({ workload, title, annotation, leading, bar }: WorkloadRowProps): ReactElement {
  const { t } = useTranslation('team')
  const { formatNumber } = useFormatter()
  const navigation = useNavigation()
  const workloadText = useWorkloadText(workload)

  return (
    <Pressable
      feedback='highlight'
      onPress={() => navigation.navigate('AssigneeChats', { assigneeId: workload.userId })}
      className='flex-row items-center gap-3 bg-surface py-3 pe-3 ps-4'
    >
      {leading}
      <View className='flex-1 gap-0.5'>
        <View className='flex-row items-baseline gap-1'>
          <View className='flex-1 flex-row flex-wrap items-baseline gap-x-1.5'>
            <Text variant='row' numberOfLines={1} largeTextLineCount={2} className='shrink'>
              {title}
            </Text>
            {annotation ? (
              <Text variant='label' color='textMuted' className='shrink font-normal'>
                {annotation}
              </Text>
            ) : null}
          </View>
          <Text variant='heading'>{formatNumber(workload.openCount)}</Text>
          <Text variant='caption' color='textMuted'>
            {t('row.open')}
          </Text>
        </View>
        {bar}
        <Text variant='label' color='textMuted' className='font-normal'>
          {workloadText}
        </Text>
      </View>
      <Icon name='chevron-forward' size={18} color='controlBorder' />
    </Pressable>
  )
}
