import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Figure } from '@/adapters/local-ai'
import { Icon } from '@/components/ui/icon'
import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { ExplanationSheet } from '@/features/ai/components/explanation-sheet'
import { useIsAiAvailable } from '@/features/ai/hooks/use-ai-availability'

export function CampaignIdeasCard({ dayCount, figures }: { dayCount: number; figures: Figure[] }): ReactElement | null {
  const { t } = useTranslation('insights')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const isAiAvailable = useIsAiAvailable()
  if (!isAiAvailable) return null

  return (
    <>
      <Pressable
        onPress={() => setIsSheetOpen(true)}
        className='flex-row items-center gap-3 rounded-2xl border border-ai-fill/20 bg-ai-container px-4 py-3'
      >
        <IconCircle icon='sparkles' tone='aiFill' />
        <View className='flex-1'>
          <Text color='aiText' className='font-semibold'>
            {t('campaignIdeas')}
          </Text>
          <Text variant='label' color='aiText' className='font-normal'>
            {t('period.basedOn', { count: dayCount })}
          </Text>
        </View>
        <Icon name='chevron-forward' size={18} color='aiText' />
      </Pressable>
      <ExplanationSheet
        kind='campaignIdeas'
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('campaignIdeas')}
        subtitle={t('period.last', { count: dayCount })}
        figures={figures}
      />
    </>
  )
}
