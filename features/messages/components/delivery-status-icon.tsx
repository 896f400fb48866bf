import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Icon, type IconName } from '@/components/ui/icon'
import type { ColorToken } from '@/constants/colors'
import { useThemeColors } from '@/context/theme-context'

import type { MessageStatus } from '../schemas/message.schema'

const STATUS_ICONS: Record<Exclude<MessageStatus, 'read'>, { name: IconName; color: ColorToken }> = {
  pending: { name: 'time-outline', color: 'bubbleMetadata' },
  sent: { name: 'checkmark', color: 'bubbleMetadata' },
  delivered: { name: 'checkmark-done', color: 'bubbleMetadata' },
  failed: { name: 'alert-circle', color: 'dangerText' }
}

/** Two heavy ticks above a line, so that Read differs from Delivered by more than colour. */
const READ_ICON_PATH = 'M1.2 7.2 4 10 10.2 3M8.6 9.7l.3.3L14.9 3M3.2 13.8h9'

interface DeliveryStatusIconProps {
  status: MessageStatus
  size?: number
  /** Replaces the status's own colour. */
  color?: ColorToken
}

export function DeliveryStatusIcon({ status, size = 16, color }: DeliveryStatusIconProps): ReactElement {
  const { t } = useTranslation('messages')
  const colors = useThemeColors()
  const label = t(`status.${status}`)
  if (status !== 'read') {
    const icon = STATUS_ICONS[status]
    return <Icon name={icon.name} color={color ?? icon.color} size={size} label={label} />
  }

  return (
    <View accessible role='img' aria-label={label}>
      <Svg width={size} height={size} viewBox='0 0 16 16'>
        <Path
          d={READ_ICON_PATH}
          fill='none'
          stroke={colors[color ?? 'receiptRead']}
          strokeWidth={1.8}
          strokeLinecap='round'
          strokeLinejoin='round'
        />
      </Svg>
    </View>
  )
}
