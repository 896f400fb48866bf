import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useCurrentUser } from '@/features/accounts/queries/use-queries'
import { ChatPlaceholder } from '@/features/chats/components/chat-placeholder'
import { useChat } from '@/features/chats/queries/use-queries'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useMaxUploadBytes } from '@/features/media/hooks/use-max-upload-bytes'
import { getMaxSizeBytes, getMediaType, isSendable } from '@/features/media/utils/media-type'
import { useTimeline } from '@/features/outbox/hooks/use-timeline'
import { useFormatter } from '@/hooks/use-formatter'
import type { RootScreenProps } from '@/types/navigation'

import { ForwardChooser } from '../components/forward-chooser'
import { isForwardable } from '../utils/forward-rules'

function RefusalState({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation('forward')
  return <EmptyState icon='arrow-redo-outline' tone='expired' title={t('refusal.title')} message={reason} />
}

function ForwardContent({ chat, messageId }: { chat: Chat; messageId: string }): ReactElement {
  const { t } = useTranslation('forward')
  const { formatByteSize } = useFormatter()
  const maxUploadBytes = useMaxUploadBytes()
  const extraFileTypes = useCurrentUser().data?.extraFileTypes
  const message = useTimeline(chat).messages.find(({ id }) => id === messageId)
  if (!message || !isForwardable(message)) return <RefusalState reason={t('refusal.deleted')} />

  if (message.media) {
    const maxSizeBytes = getMaxSizeBytes(getMediaType(message.media.mime), maxUploadBytes)
    if (message.media.sizeBytes > maxSizeBytes) {
      return <RefusalState reason={t('refusal.tooLarge', { limit: formatByteSize(maxSizeBytes) })} />
    }
    if (!isSendable(message.media, extraFileTypes)) return <RefusalState reason={t('refusal.wrongType')} />
  }
  return <ForwardChooser originalMessage={message} />
}

export function ForwardScreen({ route }: RootScreenProps<'Forward'>): ReactElement {
  const { t } = useTranslation('forward')
  const insets = useSafeAreaInsets()
  const { chat, ...chatStatus } = useChat(route.params.chatId)

  return (
    <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <Screen header={<Header hasBackButton title={t('title')} />}>
        {chat ? (
          <ForwardContent chat={chat} messageId={route.params.messageId} />
        ) : (
          <ChatPlaceholder {...chatStatus} skeleton={<ListSkeleton />} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  )
}
