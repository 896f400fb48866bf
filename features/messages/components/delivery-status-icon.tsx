import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon, type IconName } from '@/components/ui/icon'
import type { ColorToken } from '@/constants/colors'

import type { MessageStatus } from '../schemas/message.schema'

const STATUS_ICONS: Record<MessageStatus, { name: IconName; color: ColorToken }> = {
  pending: { name: 'time-outline', color: 'bubbleMetadata' },
  sent: { name: 'checkmark', color: 'bubbleMetadata' },
  delivered: { name: 'checkmark-done', color: 'bubbleMetadata' },
  read: { name: 'checkmark-done-circle', color: 'receiptRead' },
  failed: { name: 'alert-circle', color: 'dangerText' }
}

interface DeliveryStatusIconProps {
  status: MessageStatus
  size?: number
}

export function DeliveryStatusIcon({ status, size = 16 }: DeliveryStatusIconProps): ReactElement {
  const { t } = useTranslation('messages')
  return <Icon {...STATUS_ICONS[status]} size={size} label={t(`status.${status}`)} />
}
