import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/ui/class-names'
import type { Topic } from '@/types/topic'

import type { TopicVolume } from '../schemas/insights.schema'

const LABEL_WIDTH_DP = 76
const DIGIT_WIDTH_DP = 9

const BAR_CLASSES: Record<Topic, string> = {
  order: 'bg-topic-order-chart',
  booking: 'bg-topic-booking-chart',
  complaint: 'bg-topic-complaint-chart',
  question: 'bg-topic-question-chart',
  other: 'bg-topic-other-chart'
}

/** `volumes` is sorted largest first. */
export function TopicChart({ volumes }: { volumes: TopicVolume[] }): ReactElement {
  const { t } = useTranslation(['insights', 'common'])
  const { formatNumber } = useFormatter()
  const { fontScale } = useWindowDimensions()
  const highestCount = volumes[0]?.chatCount
  if (highestCount === undefined) {
    return (
      <Text variant='footnote' color='textMuted'>
        {t('topics.empty')}
      </Text>
    )
  }

  const countWidthDp = formatNumber(highestCount).length * DIGIT_WIDTH_DP * fontScale

  return (
    <View className='gap-1'>
      {volumes.map(({ topic, chatCount }) => (
        <View key={topic} accessible className='flex-row items-center gap-2'>
          <Text variant='label' color='textMuted' className='max-w-[50%]' style={{ width: LABEL_WIDTH_DP * fontScale }}>
            {t(`common:topics.${topic}`)}
          </Text>
          <View className='flex-1'>
            <View
              className={mergeClassNames('h-2.5 min-w-1 rounded-full', BAR_CLASSES[topic])}
              style={{ width: `${(100 * chatCount) / highestCount}%` }}
            />
          </View>
          <View className='items-end' style={{ minWidth: countWidthDp }}>
            <Text variant='label' hasTabularDigits>
              {formatNumber(chatCount)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}
