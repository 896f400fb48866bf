import type { ReactElement } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Screen } from '@/components/common/screen'
import { BarToastSlot } from '@/components/ui/toast'
import { ChatAiProvider } from '@/features/chat-ai/components/chat-ai-provider'
import { ChatSearchHeader } from '@/features/chat-search/components/search/chat-search-header'
import { ChatSearchProvider } from '@/features/chat-search/components/search/chat-search-provider'
import { MatchBar } from '@/features/chat-search/components/search/match-bar'
import { useIsSearching } from '@/features/chat-search/hooks/use-is-searching'
import { useIsWindowExpired } from '@/features/chats/hooks/use-reply-window'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { ChatFooter } from '@/features/composer/components/chat-footer'
import { TypingNotice } from '@/features/composer/components/typing-notice'
import { useComposerControls } from '@/features/composer/hooks/use-composer-controls'
import { useChatOnScreen } from '@/features/notifications/hooks/use-notifications'
import { WaitingStrip } from '@/features/outbox/components/waiting-strip'
import { useTimeline } from '@/features/outbox/hooks/use-timeline'
import { SendAgainStrip } from '@/features/template-form/components/send-again-strip'
import { useIsCompactHeight } from '@/hooks/use-is-compact-height'

import { useIsOnScreen } from '../hooks/use-is-on-screen'
import { ChatHeader } from './header/chat-header'
import { ChatInfoLine } from './header/chat-info-line'
import { ChatStrip } from './header/chat-strip'
import { MessageHistory } from './message-list/message-history'

export function Conversation({ chat }: { chat: Chat }): ReactElement {
  const timeline = useTimeline(chat)
  const insets = useSafeAreaInsets()
  const isWindowExpired = useIsWindowExpired(chat.lastInboundAt)
  const controls = useComposerControls(chat.id, isWindowExpired)
  const isSearching = useIsSearching()
  const isOnScreen = useIsOnScreen()
  const isCompactHeight = useIsCompactHeight()
  useChatOnScreen(chat.id, isOnScreen)

  // Hidden bars stay mounted, so a sheet that one of them opened survives the keyboard.
  const secondaryBarStyle = { display: isCompactHeight ? 'none' : 'flex' } as const
  const header = isSearching ? <ChatSearchHeader /> : <ChatHeader chat={chat} onAddNote={controls.openNote} />

  return (
    // The keyboard covers the footer's safe-area padding, so the offset subtracts it.
    <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <ChatAiProvider chat={chat} messages={timeline.messages}>
        <ChatSearchProvider chat={chat}>
          <Screen isFullWidth background='chatBackground' header={header}>
            <View className='flex-1 overflow-hidden'>
              {!isSearching && (
                <View style={secondaryBarStyle}>
                  <ChatStrip chat={chat} />
                  <ChatInfoLine chat={chat} />
                </View>
              )}
              <MessageHistory
                chat={chat}
                timeline={timeline}
                isWindowExpired={isWindowExpired || chat.contact.isBlocked}
                onReply={controls.quoteMessage}
              />
            </View>
            <BarToastSlot />
            <View style={secondaryBarStyle}>
              <SendAgainStrip lastMessage={timeline.messages.at(-1)} />
              <WaitingStrip chatId={chat.id} />
            </View>
            <TypingNotice chatId={chat.id} />
            {isSearching ? (
              <MatchBar />
            ) : (
              <ChatFooter
                chat={chat}
                messages={timeline.messages}
                isWindowExpired={isWindowExpired}
                controls={controls}
              />
            )}
          </Screen>
        </ChatSearchProvider>
      </ChatAiProvider>
    </KeyboardAvoidingView>
  )
}
