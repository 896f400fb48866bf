import { millisecondsInMinute } from 'date-fns/constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/chip'
import { Tag } from '@/components/ui/tag'
import { useFormatter } from '@/hooks/use-formatter'

import { useReplyWindow } from '../hooks/use-reply-window'
import { WINDOW_APPEARANCES } from '../utils/chat-appearance'

interface WindowTagProps {
  lastInboundAt: string | null
  /** `tag` suits a chat row, and `chip` the chat's strip. */
  variant?: 'tag' | 'chip'
}

/** The countdown of a chat's reply window. */
export function WindowTag({ lastInboundAt, variant = 'tag' }: WindowTagProps): ReactElement {
  const { t } = useTranslation('chats')
  const { formatDuration } = useFormatter()
  const { state, remainingMinutes } = useReplyWindow(lastInboundAt)
  const duration = formatDuration(remainingMinutes * millisecondsInMinute)

  const props = {
    ...WINDOW_APPEARANCES[state],
    label: state === 'expired' ? t('window.expired') : t('window.left', { duration }),
    accessibilityLabel: state === 'expired' ? t('window.expiredLabel') : t('window.leftLabel', { duration })
  }
  return variant === 'chip' ? <Chip size='small' {...props} /> : <Tag {...props} />
}
