import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Figure } from '@/adapters/local-ai'
import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'
import { ExplanationSheet } from '@/features/ai/components/explanation-sheet'
import { useIsAiAvailable } from '@/features/ai/hooks/use-ai-availability'

interface ChartCardProps {
  title: string
  dayCount: number
  /** The chart's values as text, for "Explain". */
  figures: Figure[]
  children: ReactNode
}

function ExplainButton({ title, dayCount, figures }: Omit<ChartCardProps, 'children'>): ReactElement {
  const { t } = useTranslation('insights')
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <TextButton
        icon='sparkles'
        color='aiText'
        label={t('explain')}
        accessibilityLabel={t('explainChart', { title })}
        onPress={() => setIsSheetOpen(true)}
      />
      <ExplanationSheet
        kind='chart'
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        subtitle={t('period.last', { count: dayCount })}
        figures={figures}
      />
    </>
  )
}

export function ChartCard({ children, ...props }: ChartCardProps): ReactElement {
  const isAiAvailable = useIsAiAvailable()

  return (
    <View className='rounded-2xl bg-surface-elevated px-4 pb-3'>
      <View className='min-h-11 flex-row items-center gap-2'>
        <Text role='heading' className='flex-1 font-semibold'>
          {props.title}
        </Text>
        {isAiAvailable && props.figures.length > 0 && <ExplainButton {...props} />}
      </View>
      {children}
    </View>
  )
}
