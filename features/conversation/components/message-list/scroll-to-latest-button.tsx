import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CountBadge } from '@/components/ui/count-badge'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'

interface ScrollToLatestButtonProps {
  /** The unread messages that the user has not seen. */
  count: number
  onPress: () => void
}

export function ScrollToLatestButton({ count, onPress }: ScrollToLatestButtonProps): ReactElement {
  const { t } = useTranslation('conversation')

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
