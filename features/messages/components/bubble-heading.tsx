import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { useAccountClient } from '@/context/account-client-context'

import { useAuthorName } from '../hooks/use-author-name'
import type { Message } from '../schemas/message.schema'
import { MessageQuote } from './message-quote'
import { ReferralCard } from './referral-card'

/** Says whether `message` needs a `BubbleHeading`. The first bubble of a teammate's group shows their name. */
export function useBubbleHeading(
  message: Message,
  isFirstInGroup: boolean
): { hasHeading: boolean; hasAuthorName: boolean } {
  const { userId } = useAccountClient()
  const { direction, authorId, isForwarded, referral, replyTo } = message
  const hasAuthorName = isFirstInGroup && direction === 'out' && authorId !== userId
  return { hasAuthorName, hasHeading: hasAuthorName || isForwarded || referral !== null || replyTo !== null }
}

interface BubbleHeadingProps {
  message: Message
  contactName: string
  hasAuthorName: boolean
  onLongPress?: () => void
  onQuotePress?: (messageId: string) => void
}

/** The top of a bubble: its author's name, the Forwarded label, the referral and the quoted message. */
export function BubbleHeading({
  message,
  contactName,
  hasAuthorName,
  onLongPress,
  onQuotePress
}: BubbleHeadingProps): ReactElement {
  const { t } = useTranslation('messages')
  const authorName = useAuthorName(message.authorId)
  const { isForwarded, referral, replyTo } = message

  return (
    <View className={hasAuthorName || isForwarded || !referral ? 'pt-1' : 'pt-0'}>
      {hasAuthorName && (
        <Text variant='label' color='bubbleLink' numberOfLines={1} className='px-3 pt-1 font-semibold'>
          {authorName}
        </Text>
      )}
      {isForwarded && (
        <View className='flex-row items-center gap-1 px-3 pt-1'>
          <Icon name='arrow-redo' size={13} color='bubbleMetadata' />
          <Text variant='label' color='bubbleMetadata' className='shrink font-normal italic'>
            {t('forwarded')}
          </Text>
        </View>
      )}
      {referral && <ReferralCard referral={referral} onLongPress={onLongPress} />}
      {replyTo && (
        <Pressable
          accessibilityHint={t('quoteHint')}
          onPress={() => onQuotePress?.(replyTo.id)}
          onLongPress={onLongPress}
          className='mx-2 mt-1'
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
