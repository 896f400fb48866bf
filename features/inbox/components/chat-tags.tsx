import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/avatar'
import { Tag } from '@/components/ui/tag'
import { useTeamMember } from '@/features/accounts/queries/use-queries'
import { useAiTopic } from '@/features/ai/hooks/use-ai-topics'
import { TopicTag } from '@/features/chats/components/topic-tag'
import { WindowTag } from '@/features/chats/components/window-tag'
import type { Chat } from '@/features/chats/schemas/chat.schema'

import { FollowUpTag } from './follow-up-tag'

/** A row's third line. */
export function ChatTags({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('inbox')
  const assignee = useTeamMember(chat.assigneeId)
  const aiTopic = useAiTopic(chat.id)
  const topic = chat.topic ?? aiTopic

  return (
    <View className='mt-0.5 flex-row items-start gap-2'>
      <View className='flex-1 flex-row flex-wrap items-center gap-1.5'>
        {topic && <TopicTag topic={topic} isSuggested={chat.topic === null} />}
        <WindowTag lastInboundAt={chat.lastInboundAt} />
        {chat.followUpAt && <FollowUpTag followUpAt={chat.followUpAt} />}
        {chat.status === 'closed' && <Tag icon='checkmark' label={t('row.closed')} />}
      </View>
      {assignee && (
        <View accessible role='img' aria-label={t('row.assignedTo', { name: assignee.name })}>
          <Avatar name={assignee.name} size={20} />
        </View>
      )}
    </View>
  )
}
