import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { ComposerControls } from '../hooks/use-composer-controls'
import { useDraftFlush } from '../hooks/use-draft-flush'
import { BlockedBar } from './blocked-bar'
import { ExpiredWindowBar } from './expired-window-bar'
import { NoteComposer } from './note-composer'
import { ReplyComposer } from './reply-composer'

interface ChatFooterProps {
  chat: Chat
  messages: TimelineMessage[]
  isWindowExpired: boolean
  controls: ComposerControls
}

/** The reply composer, the note composer or the reason why no reply can be written. */
export function ChatFooter({ chat, messages, isWindowExpired, controls }: ChatFooterProps): ReactElement {
  const { mode, inputRef, closeNote } = controls
  const insets = useSafeAreaInsets()
  useDraftFlush()

  function renderContent(): ReactElement {
    if (mode === 'note') return <NoteComposer chat={chat} inputRef={inputRef} onClose={closeNote} />
    if (chat.contact.isBlocked) return <BlockedBar chat={chat} />
    if (isWindowExpired) return <ExpiredWindowBar chat={chat} />
    return <ReplyComposer chat={chat} messages={messages} controls={controls} />
  }

  return (
    <View
      // `shrink` shortens a dropdown or an AI card that would push the field under the keyboard.
      className={mergeClassNames(
        'shrink border-t',
        mode === 'note' ? 'border-note-accent/30 bg-note-container' : 'border-separator bg-surface'
      )}
      style={{ paddingBottom: insets.bottom }}
    >
      {renderContent()}
    </View>
  )
}
