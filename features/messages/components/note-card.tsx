import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormattedText } from '@/components/common/formatted-text'
import { Icon } from '@/components/ui/icon'
import { Text, TextSpan } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import { useAuthorName } from '../hooks/use-author-name'
import { DeliveryStatusIcon } from './delivery-status-icon'
import { MentionSpans } from './mention-spans'
import type { MessageContentProps } from './message-content-props'

export function NoteCard({ message, onLongPress }: MessageContentProps): ReactElement {
  const { t } = useTranslation('messages')
  const { formatTime } = useFormatter()
  const authorName = useAuthorName(message.authorId)
  // A note is never delivered to the customer, so it shows no ticks.
  const isUnsent = message.status === 'pending' || message.status === 'failed'

  return (
    <View className='gap-0.5 rounded-2xl bg-note-container px-3 py-2.5'>
      <View className='flex-row items-center gap-1.5'>
        <Icon name='eye-off-outline' size={16} color='noteAccent' />
        <Text
          variant='label'
          color='noteAccent'
          numberOfLines={1}
          largeTextLineCount={2}
          className='flex-1 font-normal'
        >
          <TextSpan className='font-semibold'>{t('types.note')}</TextSpan> · {authorName}
        </Text>
        <Text variant='caption' color='noteAccent' className='font-normal'>
          {formatTime(message.createdAt)}
        </Text>
        {isUnsent && <DeliveryStatusIcon status={message.status} />}
      </View>
      <FormattedText
        text={message.body ?? ''}
        color='noteText'
        renderText={(text) => <MentionSpans text={text} mentionedUserIds={message.mentionedUserIds} />}
        onLinkLongPress={onLongPress}
      />
    </View>
  )
}
