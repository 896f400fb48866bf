import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

/** A row above the held microphone. It is part of the composer, so it covers none of the chat's buttons. */
export function LockHint(): ReactElement {
  const { t } = useTranslation('media')

  return (
    <View className='flex-row items-center justify-end gap-2.5 pb-1.5 pe-3.5 ps-4 pt-1.5'>
      <Text variant='footnote' color='textMuted' className='shrink'>
        {t('voice.slideToLock')}
      </Text>
      <View testID='recording-lock' className='w-9 items-center rounded-full bg-surface-muted pb-0.5 pt-1.5'>
        <Icon name='lock-open-outline' size={17} color='textMuted' />
        <Icon name='chevron-up' size={15} color='textMuted' />
      </View>
    </View>
  )
}
