import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { ListTime } from '@/components/common/list-time'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { ListSkeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'
import { LARGE_FONT_SCALE } from '@/constants/typography'
import { WindowTag } from '@/features/chats/components/window-tag'
import { useChat } from '@/features/chats/queries/use-queries'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useMessagePreview } from '@/features/messages/hooks/use-message-preview'
import { useErrorMessage } from '@/hooks/use-error-message'
import { useOpenChat } from '@/hooks/use-open-chat'

function ChatStatusRow({ message, onRetry }: { message: string; onRetry?: () => void }): ReactElement {
  const { t } = useTranslation(['contact-directory', 'common'])
  return (
    <ListGroup>
      <ListRow
        icon='chatbubbles-outline'
        iconTone='neutral'
        title={t('detail.lastChat')}
        subtitle={message}
        control={onRetry && <TextButton label={t('common:actions.retry')} onPress={onRetry} />}
      />
    </ListGroup>
  )
}

function ReplyWindowRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('contact-directory')
  const isLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE
  const tag = <WindowTag variant='chip' lastInboundAt={chat.lastInboundAt} />

  return (
    <ListRow
      icon='time-outline'
      title={t('detail.window')}
      subtitle={isLargeText && <View className='flex-row'>{tag}</View>}
      trailing={!isLargeText && tag}
    />
  )
}

function ChatRows({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('contact-directory')
  const openChat = useOpenChat()
  const preview = useMessagePreview(chat.lastMessage)

  return (
    <ListGroup>
      <ReplyWindowRow chat={chat} />
      <ListRow
        icon='chatbubbles-outline'
        title={t('detail.lastChat')}
        subtitle={
          <Text variant='footnote' color='textMuted' numberOfLines={2}>
            {preview || t('detail.noChat')}
          </Text>
        }
        trailing={<ListTime timestamp={chat.lastMessageAt} />}
        hasChevron
        onPress={() => openChat({ chatId: chat.id })}
      />
    </ListGroup>
  )
}

function ExistingChatRows({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation('contact-directory')
  const getErrorMessage = useErrorMessage()
  const { chat, error, isAccessLost, refetch } = useChat(chatId)

  if (chat) return <ChatRows chat={chat} />
  if (isAccessLost) return <ChatStatusRow message={t('detail.restrictedChat')} />
  if (error) return <ChatStatusRow message={getErrorMessage(error)} onRetry={refetch} />
  return (
    <ListGroup>
      <ListSkeleton rowCount={2} avatarSize={36} />
    </ListGroup>
  )
}

/** The reply window and the latest message of a contact's chat. */
export function LastChatRows({ chatId }: { chatId: string | null }): ReactElement {
  const { t } = useTranslation('contact-directory')
  return chatId === null ? <ChatStatusRow message={t('detail.noChat')} /> : <ExistingChatRows chatId={chatId} />
}
