import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

const STEPS = ['openSite', 'openSettings', 'scanCode'] as const

export function WelcomeSteps(): ReactElement {
  const { t } = useTranslation('accounts')
  const { formatNumber } = useFormatter()

  return (
    <View className='max-w-full'>
      {STEPS.map((step, index) => (
        <View key={step} accessible className='flex-row gap-4'>
          <View className='items-center'>
            <View className='mt-1 min-h-9 min-w-9 items-center justify-center rounded-full bg-header-field'>
              <Text variant='heading' color='onHeader'>
                {formatNumber(index + 1)}
              </Text>
            </View>
            {index < STEPS.length - 1 && <View className='mt-1 w-0.5 flex-1 rounded-full bg-on-header/25' />}
          </View>
          <View className='shrink gap-0.5 pb-6'>
            <Text variant='row' color='onHeader' className='font-semibold'>
              {t(`welcome.steps.${step}.title`)}
            </Text>
            <Text variant='preview' color='onHeader'>
              {t(`welcome.steps.${step}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}
