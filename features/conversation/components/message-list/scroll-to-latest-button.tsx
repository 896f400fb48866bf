import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CountBadge } from '@/components/ui/count-badge'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import type { Message } from '@/features/messages/schemas/message.schema'

interface ScrollToLatestButtonProps {
  latestMessages: Message[]
  onPress: () => void
}

/** Counts the customer's messages that arrive while it is mounted. */
export function ScrollToLatestButton({ latestMessages, onPress }: ScrollToLatestButtonProps): ReactElement {
  const { t } = useTranslation('conversation')
  const inboundMessages = latestMessages.filter((message) => message.direction === 'in')
  const [lastSeenAt] = useState(inboundMessages.at(-1)?.createdAt ?? '')
  const count = inboundMessages.filter((message) => message.createdAt > lastSeenAt).length

  return (
    <Pressable
      aria-label={count > 0 ? t('history.scrollToNew', { count }) : t('history.scrollToLatest')}
      onPress={() => onPress()}
      className='absolute bottom-3 end-3 h-11 w-11 items-center justify-center rounded-full border border-separator bg-surface-elevated'
    >
      <Icon name='chevron-down' color='actionText' />
      <CountBadge count={count} className='absolute -top-3' />
    </Pressable>
  )
}
