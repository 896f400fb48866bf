import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ChipRow } from '@/components/ui/chip-row'
import { useIsNarrowPane } from '@/context/pane-context'
import { WindowTag } from '@/features/chats/components/window-tag'
import type { Chat } from '@/features/chats/schemas/chat.schema'

import { AssigneeChip } from './assignee-chip'
import { StatusChip } from './status-chip'

/** The reply window, assignee and status under the header. */
export function ChatStrip({ chat }: { chat: Chat }): ReactElement {
  const isNarrowPane = useIsNarrowPane()

  return (
    <View className='border-b border-separator bg-surface'>
      <ChipRow contentClassName={isNarrowPane ? 'gap-1 px-2' : 'gap-1.5 px-3'}>
        <WindowTag variant='chip' lastInboundAt={chat.lastInboundAt} />
        <AssigneeChip chat={chat} />
        <View className='grow items-end'>
          <StatusChip chat={chat} />
        </View>
      </ChipRow>
    </View>
  )
}
