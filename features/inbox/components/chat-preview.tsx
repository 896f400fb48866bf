import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { ColorToken } from '@/constants/colors'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { DeliveryStatusIcon } from '@/features/messages/components/delivery-status-icon'
import { useMessagePreview } from '@/features/messages/hooks/use-message-preview'
import { useDraftPreview } from '@/features/outbox/hooks/use-draft'
import { useTypingTeammate } from '@/features/sync/hooks/use-typing-teammate'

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
        <Text variant='preview' color={prefix.color} className='font-medium'>
          {prefix.text}
        </Text>
      )}
      <Text variant='preview' color={color} numberOfLines={1} className='flex-1'>
        {text}
      </Text>
    </View>
  )
}

/** A row's second line. In order of precedence: a failure, a teammate writing, a draft, the last message. */
export function ChatPreview({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('inbox')
  const message = useRowMessage(chat)
  const messageText = useMessagePreview(message)
  const typingTeammate = useTypingTeammate(chat.id)
  const replyDraft = useDraftPreview(chat.id, 'reply')
  const noteDraft = useDraftPreview(chat.id, 'note')

  if (message?.status === 'failed' && !message.isDismissed) {
    const icon = <Icon name='alert-circle' size={16} color='dangerText' />
    return <PreviewLine icon={icon} prefix={{ text: t('row.notSent'), color: 'dangerText' }} text={messageText} />
  }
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
