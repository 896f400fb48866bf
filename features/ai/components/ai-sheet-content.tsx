import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'

import type { AiResult } from '../queries/use-ai-result'
import { AiResultContent } from './ai-result-content'

interface AiSheetContentProps {
  title: string
  subtitle: string
  progressLabel: string
  result: AiResult<string[]>
  onClose: () => void
}

function PointList({ points }: { points: string[] }): ReactElement {
  return (
    <View className='gap-3'>
      {points.map((point, index) => (
        <View key={index} className='flex-row gap-3'>
          <View className='mt-2 h-1.5 w-1.5 rounded-full bg-ai-text' />
          <Text selectable className='flex-1'>
            {point}
          </Text>
        </View>
      ))}
    </View>
  )
}

/** The body of a sheet that presents a result as a list of points. */
export function AiSheetContent({ title, subtitle, progressLabel, result, onClose }: AiSheetContentProps): ReactElement {
  const { t } = useTranslation(['ai', 'common'])

  return (
    <View className='gap-4 px-4 pb-2'>
      <View className='flex-row items-center gap-3'>
        <IconCircle icon='sparkles' tone='ai' size={40} />
        <View className='flex-1'>
          <Text variant='title' role='heading'>
            {title}
          </Text>
          <Text variant='footnote' color='textMuted'>
            {subtitle}
          </Text>
        </View>
        <IconButton icon='close' label={t('common:actions.close')} className='-me-2' onPress={onClose} />
      </View>
      <View className='min-h-24 justify-center rounded-2xl bg-ai-container p-4'>
        <AiResultContent
          result={result}
          progressLabel={progressLabel}
          renderData={(points) => <PointList points={points} />}
        />
      </View>
      <View className='flex-row items-center justify-center gap-1'>
        <Icon name='phone-portrait-outline' size={14} color='textMuted' />
        <Text variant='caption' color='textMuted' className='shrink'>
          {t('madeOnThisPhone')}
        </Text>
      </View>
    </View>
  )
}
