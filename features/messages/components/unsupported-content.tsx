import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

import { BubbleCaption } from './bubble-caption'
import type { MessageContentProps } from './message-content-props'

/** The placeholder for an unknown message type without a body, or a known type whose content is invalid. */
export function UnsupportedContent(props: MessageContentProps): ReactElement {
  const { t } = useTranslation('messages')
  return (
    <>
      <View className='flex-row items-center gap-2 px-3 pt-2'>
        <Icon name='help-circle-outline' size={20} color='bubbleMetadata' />
        <Text variant='preview' color='bubbleMetadata' className='shrink italic'>
          {t('unsupported')}
        </Text>
      </View>
      <BubbleCaption {...props} />
    </>
  )
}
