import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormattedText } from '@/components/common/formatted-text'
import { Text } from '@/components/ui/text'

import type { MessageContentProps } from './message-content-props'
import { TitledContent } from './titled-content'
import { UnsupportedContent } from './unsupported-content'

export function FormReplyContent(props: MessageContentProps): ReactElement {
  const { t } = useTranslation('messages')
  const { message, onLongPress } = props
  if (message.formReply === null) return <UnsupportedContent {...props} />

  return (
    <TitledContent {...props} icon='clipboard-outline' title={t('types.form_reply')}>
      {message.formReply.fields.map(({ label, value }, index) => (
        <View key={index} className='mb-0.5 items-start'>
          <Text variant='label' color='bubbleMetadata' className='max-w-full font-normal'>
            {label}
          </Text>
          <FormattedText
            text={value || t('noAnswer')}
            variant='preview'
            color={value ? 'text' : 'bubbleMetadata'}
            className='max-w-full'
            onLinkLongPress={onLongPress}
          />
        </View>
      ))}
    </TitledContent>
  )
}
