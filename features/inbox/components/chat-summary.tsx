import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CountBadge } from '@/components/ui/count-badge'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { mergeClassNames } from '@/lib/ui/class-names'

import { ChatPreview } from './chat-preview'
import { ChatTags } from './chat-tags'
import { RowTime } from './row-time'

/** What a chat row shows, without its gestures. */
export function ChatSummary({ chat, isSelected = false }: { chat: Chat; isSelected?: boolean }): ReactElement {
  const { t } = useTranslation('inbox')
  const isUnread = chat.unreadCount > 0

  return (
    <View className='min-h-[92px] flex-row items-center gap-3 px-4 py-2.5'>
      {isSelected ? (
        <IconCircle icon='checkmark' tone='actionFill' size={52} iconSize={28} />
      ) : (
        <ContactAvatar contact={chat.contact} size={52} />
      )}
      <View className='flex-1 gap-0.5'>
        <View className='flex-row items-center justify-between gap-2'>
          <Text
            variant='row'
            numberOfLines={1}
            largeTextLineCount={2}
            className={mergeClassNames('flex-1', isUnread && 'font-bold')}
          >
            {getContactName(chat.contact)}
          </Text>
          <RowTime chat={chat} />
        </View>
        <View className='flex-row items-center gap-2'>
          <ChatPreview chat={chat} />
          <CountBadge count={chat.unreadCount} accessibilityLabel={t('row.unread', { count: chat.unreadCount })} />
        </View>
        <ChatTags chat={chat} />
      </View>
    </View>
  )
}
