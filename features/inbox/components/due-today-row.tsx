import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CountBadge } from '@/components/ui/count-badge'
import { Icon } from '@/components/ui/icon'
import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { Tag } from '@/components/ui/tag'
import { Text } from '@/components/ui/text'
import { useIsNarrowPane } from '@/context/pane-context'
import type { FollowUpChat } from '@/features/chats/utils/follow-ups'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { useMessagePreview } from '@/features/messages/hooks/use-message-preview'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useFollowUpTime } from '../hooks/use-follow-up-time'
import { useRowPress } from '../hooks/use-row-press'
import { useInbox } from '../store/inbox-store'

const NO_BREAK_SPACE = '\u00a0'

/** The row responds like a chat row, except that its time opens the follow-up. */
export function DueTodayRow({ chat }: { chat: FollowUpChat }): ReactElement {
  const { t } = useTranslation('inbox')
  const { isSelecting, isSelected, isHighlighted, pressableProps } = useRowPress(chat)
  const preview = useMessagePreview(chat.lastMessage)
  const { time, isOverdue } = useFollowUpTime(chat.followUpAt)
  const setChatSheet = useInbox((state) => state.setChatSheet)
  const isOverdueStacked = useIsNarrowPane() && isOverdue
  const isUnread = chat.unreadCount > 0
  const timeColor = isOverdue ? 'dangerText' : 'textMuted'

  return (
    <View
      testID='due-today-row'
      className={mergeClassNames(
        'flex-row',
        isOverdue ? 'bg-danger-container' : 'bg-surface',
        isHighlighted && 'bg-action-container'
      )}
    >
      <Pressable {...pressableProps} className='min-h-14 min-w-48 flex-1 flex-row items-center gap-5 py-1.5 ps-6'>
        <View>
          {isSelected ? (
            <IconCircle icon='checkmark' tone='actionFill' size={36} iconSize={20} />
          ) : (
            <ContactAvatar contact={chat.contact} size={36} />
          )}
          <View className='absolute -end-2.5 -top-1'>
            <CountBadge count={chat.unreadCount} accessibilityLabel={t('row.unread', { count: chat.unreadCount })} />
          </View>
        </View>
        <View className='flex-1'>
          <Text numberOfLines={1} largeTextLineCount={2} className={isUnread ? 'font-bold' : 'font-medium'}>
            {getContactName(chat.contact)}
          </Text>
          <View className='flex-row items-center gap-1.5'>
            {chat.status === 'closed' && <Tag label={t('row.closed')} className='shrink' />}
            <Text
              variant='label'
              color={isUnread ? 'text' : 'textMuted'}
              numberOfLines={1}
              className='flex-1 font-normal'
            >
              {preview}
            </Text>
          </View>
        </View>
      </Pressable>
      <Pressable
        aria-label={t(isOverdue ? 'row.followUpOverdue' : 'row.followUp', { time })}
        onPress={isSelecting ? pressableProps.onPress : () => setChatSheet({ type: 'followUp', chatId: chat.id })}
        className='max-w-[50%] shrink items-end justify-center pe-4 ps-2'
      >
        {isOverdueStacked && (
          <Text variant='label' color={timeColor}>
            {t('dueToday.overdueLabel')}
          </Text>
        )}
        <View className='max-w-full flex-row items-center gap-1'>
          <Icon name={isOverdue ? 'alarm' : 'alarm-outline'} size={15} color={timeColor} />
          <Text variant='label' color={timeColor} className='shrink text-right'>
            {isOverdue && !isOverdueStacked ? t('dueToday.overdue', { time: time.replace(' ', NO_BREAK_SPACE) }) : time}
          </Text>
        </View>
      </Pressable>
    </View>
  )
}
