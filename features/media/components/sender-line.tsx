import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'

/** "Maya Collins · Jan 8". Separate texts keep their order when the name and the date have different directions. */
export function SenderLine({ senderName, details }: { senderName: string | null; details: string }): ReactElement {
  const { t } = useTranslation('media')

  return (
    <View className='max-w-full flex-row flex-wrap gap-x-1'>
      {senderName !== null && (
        <View className='max-w-full flex-row'>
          <Text variant='footnote' color='textMuted' numberOfLines={1} className='shrink'>
            {senderName}
          </Text>
          <Text variant='footnote' color='textMuted'>
            {t('library.senderSeparator')}
          </Text>
        </View>
      )}
      <Text variant='footnote' color='textMuted'>
        {details}
      </Text>
    </View>
  )
}
