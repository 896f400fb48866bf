import type { ReactElement } from 'react'
import { View } from 'react-native'

import { WindowTag } from '@/features/chats/components/window-tag'
import type { Chat } from '@/features/chats/schemas/chat.schema'

import { AssigneeChip } from './assignee-chip'
import { StatusChip } from './status-chip'

/** The reply window, assignee and status under the header. */
export function ChatStrip({ chat }: { chat: Chat }): ReactElement {
  return (
    <View className='flex-row flex-wrap items-center gap-x-2 border-b border-separator bg-surface px-4'>
      <WindowTag variant='chip' lastInboundAt={chat.lastInboundAt} />
      <View className='min-h-11 min-w-20 flex-1 flex-row items-center'>
        <AssigneeChip chat={chat} />
      </View>
      <View className='min-h-11 justify-center'>
        <StatusChip chat={chat} />
      </View>
    </View>
  )
}
