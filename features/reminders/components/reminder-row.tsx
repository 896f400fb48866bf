import { useNavigation } from '@react-navigation/native'
import { isSameDay } from 'date-fns/isSameDay'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SwipeableRow, type SwipeAction } from '@/components/common/swipeable-row'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useOpenChat } from '@/hooks/use-open-chat'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useCachedChatName } from '../hooks/use-cached-chat-name'
import { useReminderActions } from '../hooks/use-reminder-actions'
import type { Reminder } from '../schemas/reminder.schema'

interface ReminderRowProps {
  reminder: Reminder
  isOverdue: boolean
  onOpenMenu: (reminder: Reminder) => void
}

/** The circle marks the reminder done, the text opens its chat and the time opens its form. */
export function ReminderRow({ reminder, isOverdue, onOpenMenu }: ReminderRowProps): ReactElement {
  const { id, chatId, text, dueAt, done } = reminder
  const { t } = useTranslation(['reminders', 'common'])
  const navigation = useNavigation()
  const openChat = useOpenChat()
  const { formatTime, formatListTime } = useFormatter()
  const { toggleDone, deleteReminders } = useReminderActions()
  const chatName = useCachedChatName(chatId) ?? reminder.chatName
  const day = useClock((nowMs) => (isSameDay(dueAt, nowMs) ? null : formatListTime(dueAt, nowMs)))
  const timeLines = day === null ? [formatTime(dueAt)] : [day, formatTime(dueAt)]
  const deleteAction: SwipeAction = {
    icon: 'trash-outline',
    label: t('common:actions.delete'),
    className: 'bg-danger-fill',
    onSwipe: () => deleteReminders([reminder])
  }

  return (
    <SwipeableRow itemId={id} swipeLeftAction={deleteAction}>
      <View testID='reminder-row' className='min-h-[68px] flex-row bg-surface'>
        <Pressable
          accessibilityRole='checkbox'
          aria-label={t('doneCheckbox', { text })}
          aria-checked={done}
          onPress={() => toggleDone(reminder)}
          className='justify-center pe-3 ps-4'
        >
          <View
            className={mergeClassNames(
              'h-6 w-6 items-center justify-center rounded-full',
              done ? 'bg-success-fill' : 'border-[1.5px] border-control-border'
            )}
          >
            {done && <Icon name='checkmark' size={16} color='onFill' />}
          </View>
        </Pressable>
        <Pressable
          accessibilityHint={t('openChat')}
          onPress={() => openChat({ chatId })}
          onLongPress={() => onOpenMenu(reminder)}
          className='flex-1 justify-center py-2.5'
        >
          <Text
            variant='row'
            color={done ? 'textMuted' : 'text'}
            numberOfLines={3}
            className={mergeClassNames(done && 'font-normal line-through')}
          >
            {text}
          </Text>
          <Text variant='preview' color='textMuted' numberOfLines={1}>
            {chatName}
          </Text>
        </Pressable>
        <Pressable
          aria-label={t('editWithTime', { time: timeLines.join(' ') })}
          onPress={() => navigation.navigate('ReminderForm', { reminderId: id })}
          className='max-w-[40%] flex-row items-center gap-1 pe-4 ps-3'
        >
          {isOverdue && <Icon name='alarm' size={15} color='dangerText' />}
          <Text variant='label' color={isOverdue ? 'dangerText' : 'textMuted'} className='shrink text-right'>
            {timeLines.join('\n')}
          </Text>
        </Pressable>
      </View>
    </SwipeableRow>
  )
}
