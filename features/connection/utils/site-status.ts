import type { IconName } from '@/components/ui/icon'
import type { Tone } from '@/constants/tones'
import type { SiteState } from '@/lib/network/site-client'

const SLOW_RESPONSE_MS = 2000

export const STATUS_APPEARANCES = {
  answering: { icon: 'checkmark-circle', tone: 'success' },
  slow: { icon: 'time', tone: 'warning' },
  failing: { icon: 'alert-circle', tone: 'danger' },
  unchecked: { icon: 'help-circle', tone: 'expired' },
  offline: { icon: 'cloud-offline-outline', tone: 'expired' }
} satisfies Record<string, { icon: IconName; tone: Tone }>

export type SiteStatus = keyof typeof STATUS_APPEARANCES

export function getSiteStatus({ isUnreachable, isFailing, lastCheck }: SiteState): SiteStatus {
  if (isUnreachable || isFailing) return 'failing'
  if (lastCheck === null) return 'unchecked'
  return lastCheck.error === null && lastCheck.durationMs >= SLOW_RESPONSE_MS ? 'slow' : 'answering'
}
