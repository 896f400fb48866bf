import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { ColorToken } from '@/constants/colors'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import type { DeliveryStatus } from '../hooks/use-delivery-status'

const STATUS_ICONS: Record<DeliveryStatus, { name: IconName; color: ColorToken }> = {
  working: { name: 'checkmark-circle', color: 'successText' },
  connecting: { name: 'sync-outline', color: 'textMuted' },
  delayed: { name: 'time', color: 'windowWarningText' },
  failed: { name: 'alert-circle', color: 'dangerText' },
  offline: { name: 'cloud-offline-outline', color: 'textMuted' },
  blocked: { name: 'alert-circle', color: 'windowWarningText' },
  revoked: { name: 'alert-circle', color: 'dangerText' },
  off: { name: 'notifications-off-outline', color: 'textMuted' }
}

interface StatusLineProps {
  status: DeliveryStatus
  lastReceivedAt?: string | null
}

export function StatusLine({ status, lastReceivedAt = null }: StatusLineProps): ReactElement {
  const { t } = useTranslation('notifications')
  const { formatListTime } = useFormatter()
  const time = useClock((nowMs) => lastReceivedAt && formatListTime(lastReceivedAt, nowMs))

  return (
    <View className='flex-row items-center gap-1'>
      <Icon {...STATUS_ICONS[status]} size={15} />
      <Text variant='label' color='textMuted' className='shrink font-normal'>
        {status === 'working' && time ? t('status.lastReceived', { time }) : t(`status.${status}`)}
      </Text>
    </View>
  )
}
