import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'

import { useAuthorName } from '../hooks/use-author-name'
import type { Message } from '../schemas/message.schema'
import { MessageQuote } from './message-quote'

interface BubbleHeadingProps {
  message: Message
  contactName: string
  hasAuthorName: boolean
  onLongPress?: () => void
  onQuotePress?: (messageId: string) => void
}

/** The author's name and the quoted message at the top of a bubble. */
export function BubbleHeading({
  message,
  contactName,
  hasAuthorName,
  onLongPress,
  onQuotePress
}: BubbleHeadingProps): ReactElement {
  const { t } = useTranslation('messages')
  const authorName = useAuthorName(message.authorId)
  const { replyTo } = message

  return (
    <View className='gap-1 px-2 pt-2'>
      {hasAuthorName && (
        <Text variant='label' color='bubbleLink' numberOfLines={1} className='px-1 font-semibold'>
          {authorName}
        </Text>
      )}
      {replyTo && (
        <Pressable
          accessibilityHint={t('quoteHint')}
          onPress={() => onQuotePress?.(replyTo.id)}
          onLongPress={onLongPress}
        >
          <MessageQuote
            message={replyTo}
            contactName={contactName}
            className={message.direction === 'out' ? 'bg-quote-outgoing' : 'bg-quote-incoming'}
          />
        </Pressable>
      )}
    </View>
  )
}
