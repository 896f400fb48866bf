import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'

interface ViewerPagerProps {
  index: number
  pageCount: number
  onSelect: (index: number) => void
}

/** The position among the pages, with buttons as the equivalent of a swipe. */
export function ViewerPager({ index, pageCount, onSelect }: ViewerPagerProps): ReactElement | null {
  const { t } = useTranslation('media')
  const insets = useSafeAreaInsets()
  if (pageCount === 1) return null

  return (
    <View className='absolute inset-x-0 bottom-0 bg-scrim/70' style={{ paddingBottom: insets.bottom }}>
      <View className='min-h-14 flex-row items-center justify-center gap-4'>
        <IconButton
          icon='chevron-back'
          color='onFill'
          label={t('viewer.previous')}
          isDisabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <Text variant='label' hasTabularDigits>
          {t('viewer.position', { position: index + 1, total: pageCount })}
        </Text>
        <IconButton
          icon='chevron-forward'
          color='onFill'
          label={t('viewer.next')}
          isDisabled={index === pageCount - 1}
          onPress={() => onSelect(index + 1)}
        />
      </View>
    </View>
  )
}
