import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/avatar'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { Text, TextSpan } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { useOpenChat } from '@/hooks/use-open-chat'

import type { ActivityEvent } from '../schemas/activity-event.schema'
import { describeActivity } from '../utils/activity-text'

const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 px-4 py-2.5'
/** Keeps the sentence right-to-left when the actor's name is in a left-to-right script. */
const RIGHT_TO_LEFT_MARK = '\u200f'

export function ActivityRow({ event }: { event: ActivityEvent }): ReactElement {
  const { t } = useTranslation('activity-log')
  const openChat = useOpenChat()
  const { formatTime } = useFormatter()
  const isRtl = useIsRtl()
  const { actorName, chatId, at } = event

  const content = (
    <>
      <Avatar name={actorName} size={40} />
      <View className='flex-1 gap-0.5'>
        <Text variant='preview' numberOfLines={4}>
          {isRtl && RIGHT_TO_LEFT_MARK}
          <TextSpan className='font-semibold'>{actorName}</TextSpan> {describeActivity(event, t)}
        </Text>
        <Text variant='label' color='textMuted' className='font-normal'>
          {formatTime(at)}
        </Text>
      </View>
    </>
  )

  return (
    <View>
      {chatId === null ? (
        <View accessible className={ROW_CLASSES}>
          {content}
        </View>
      ) : (
        <Pressable feedback='highlight' className={ROW_CLASSES} onPress={() => openChat({ chatId })}>
          {content}
          <Icon name='chevron-forward' size={18} color='controlBorder' />
        </Pressable>
      )}
      <Separator className='ms-[68px]' />
    </View>
  )
}
