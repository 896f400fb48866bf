import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { getFirstName } from '@/lib/text/first-name'

import type { Message } from '../schemas/message.schema'
import { MessageMetadata } from './message-metadata'

interface DeletedMessageContentProps {
  message: Message
  contactName: string
}

export function DeletedMessageContent({ message, contactName }: DeletedMessageContentProps): ReactElement {
  const { t } = useTranslation('messages')
  return (
    <View className='flex-row items-center gap-1.5 py-2 pe-2.5 ps-3'>
      <Icon name='ban-outline' size={16} color='bubbleMetadata' />
      <Text variant='preview' color='bubbleMetadata' className='shrink pe-1 italic'>
        {message.direction === 'in' ? t('deletedBy', { name: getFirstName(contactName) }) : t('deleted')}
      </Text>
      <MessageMetadata createdAt={message.createdAt} status={null} className='self-end' />
    </View>
  )
}
