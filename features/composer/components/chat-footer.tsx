import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useToastOffset } from '@/components/ui/toast'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'

import type { ComposerControls } from '../hooks/use-composer-controls'
import { useDraftFlush } from '../hooks/use-draft-flush'
import { ExpiredWindowBar } from './expired-window-bar'
import { NoteComposer } from './note-composer'
import { ReplyComposer } from './reply-composer'

interface ChatFooterProps {
  chat: Chat
  messages: TimelineMessage[]
  isWindowExpired: boolean
  controls: ComposerControls
}

/** The reply composer, the note composer or the expired-window bar. */
export function ChatFooter({ chat, messages, isWindowExpired, controls }: ChatFooterProps): ReactElement {
  const { mode, inputRef, closeNote } = controls
  const insets = useSafeAreaInsets()
  const [heightDp, setHeightDp] = useState(0)
  useToastOffset(heightDp)
  useDraftFlush()

  return (
    <View
      className={
        mode === 'note' ? 'border-t border-note-accent/30 bg-note-container' : 'border-t border-separator bg-surface'
      }
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => setHeightDp(nativeEvent.layout.height - insets.bottom)}
    >
      {mode === 'note' && <NoteComposer chat={chat} inputRef={inputRef} onClose={closeNote} />}
      {mode === 'reply' && isWindowExpired && <ExpiredWindowBar chat={chat} />}
      {mode === 'reply' && !isWindowExpired && <ReplyComposer chat={chat} messages={messages} controls={controls} />}
    </View>
  )
}
