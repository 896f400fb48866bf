import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import { useEventText } from '../hooks/use-event-text'
import type { ChatEvent, Message } from '../schemas/message.schema'

const EVENT_ICONS: Record<ChatEvent['kind'], IconName> = {
  assigned: 'person-outline',
  closed: 'checkmark-circle-outline',
  reopened: 'refresh-outline',
  number_changed: 'call-outline'
}

export function EventLine({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation()
  const { formatTime } = useFormatter()
  const text = useEventText(message)
  const icon = message.event ? EVENT_ICONS[message.event.kind] : 'information-circle-outline'

  return (
    <View className='mt-2.5 flex-row items-center justify-center gap-1 px-3'>
      <Icon name={icon} size={14} color='textMuted' />
      <Text variant='label' color='textMuted' className='shrink font-normal'>
        {[text, formatTime(message.createdAt)].join(t('detailSeparator'))}
      </Text>
    </View>
  )
}
