import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { ColorToken } from '@/constants/colors'
import { useAccountClient } from '@/context/account-client-context'
import { useTeam } from '@/features/accounts/queries/use-queries'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { DeliveryStatusIcon } from '@/features/messages/components/delivery-status-icon'
import { useMessagePreview } from '@/features/messages/hooks/use-message-preview'
import { findMentions } from '@/features/messages/utils/mentions'
import { useDraftPreview } from '@/features/outbox/hooks/use-draft'
import { useTypingTeammate } from '@/features/sync/hooks/use-typing-teammate'
import { getFirstName } from '@/lib/text/first-name'
import { stripFormatting } from '@/lib/text/text-formatting'

import { useRowMessage } from '../hooks/use-row-message'

interface PreviewLineProps {
  icon?: ReactNode
  prefix?: { text: string; color: ColorToken }
  text: string
  color?: ColorToken
}

function PreviewLine({ icon, prefix, text, color = 'textMuted' }: PreviewLineProps): ReactElement {
  return (
    <View className='flex-1 flex-row items-center gap-1'>
      {icon}
      {prefix && (
        <Text variant='preview' color={prefix.color} numberOfLines={1} className='shrink font-medium'>
          {prefix.text}
        </Text>
      )}
      <Text variant='preview' color={color} numberOfLines={1} className='flex-1'>
        {text}
      </Text>
    </View>
  )
}

/** Quotes the note while it is the chat's last message. After that, the chat says only that the user was mentioned. */
function MentionPreview({ chat: { lastMessage } }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('inbox')
  const { userId } = useAccountClient()
  const team = useTeam().data ?? []
  const noteText = lastMessage?.type === 'note' ? stripFormatting(lastMessage.body ?? '') : ''
  const mention = findMentions(noteText, team).find(({ members }) => members.some(({ id }) => id === userId))
  const author = team.find(({ id }) => id === lastMessage?.authorId)
  const icon = <Icon name='at' size={16} color='noteAccent' />
  if (!mention || !author) return <PreviewLine icon={icon} color='noteAccent' text={t('row.mentioned')} />

  const prefix = { text: t('row.mentionedBy', { name: getFirstName(author.name) }), color: 'noteAccent' } as const
  return (
    <PreviewLine
      icon={icon}
      prefix={prefix}
      text={mention.start === 0 ? noteText.slice(mention.end).trim() : noteText}
    />
  )
}

/** A row's second line. In order of precedence: a failure, a mention, a teammate writing, a draft, the last message. */
export function ChatPreview({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('inbox')
  const { userId } = useAccountClient()
  const message = useRowMessage(chat)
  const messageText = useMessagePreview(message)
  const typingTeammate = useTypingTeammate(chat.id)
  const replyDraft = useDraftPreview(chat.id, 'reply')
  const noteDraft = useDraftPreview(chat.id, 'note')

  if (message?.status === 'failed' && !message.isDismissed) {
    const icon = <Icon name='alert-circle' size={16} color='dangerText' />
    return <PreviewLine icon={icon} prefix={{ text: t('row.notSent'), color: 'dangerText' }} text={messageText} />
  }
  if (chat.mentionedUserIds.includes(userId)) return <MentionPreview chat={chat} />
  if (typingTeammate)
    return <PreviewLine color='successText' text={t('row.replying', { name: typingTeammate.shortName })} />
  if (replyDraft || noteDraft) {
    const prefix = { text: t(replyDraft ? 'row.draft' : 'row.noteDraft'), color: 'actionText' } as const
    return <PreviewLine prefix={prefix} text={replyDraft || noteDraft} />
  }
  if (!message) return <PreviewLine text={t('row.noMessages')} />
  if (message.isDismissed) return <PreviewLine text={t('row.deleted')} />

  const hasStatus = message.direction === 'out' && message.type !== 'note'
  return (
    <PreviewLine
      icon={hasStatus && <DeliveryStatusIcon status={message.status} size={16} />}
      text={messageText}
      color={chat.unreadCount > 0 ? 'text' : 'textMuted'}
    />
  )
}
