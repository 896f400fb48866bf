import type { IconName } from '@/components/ui/icon'
import type { Tone } from '@/constants/tones'
import type { Topic } from '@/types/topic'

import type { ReplyWindowState } from './reply-window'

export const TOPIC_ICONS: Record<Topic, IconName> = {
  order: 'cube-outline',
  booking: 'calendar-outline',
  complaint: 'alert-circle-outline',
  question: 'help-circle-outline',
  other: 'pricetag-outline'
}

export const WINDOW_APPEARANCES: Record<ReplyWindowState, { icon: IconName; tone: Tone }> = {
  open: { icon: 'time-outline', tone: 'neutral' },
  expiring: { icon: 'hourglass-outline', tone: 'warning' },
  expired: { icon: 'lock-closed-outline', tone: 'expired' }
}
