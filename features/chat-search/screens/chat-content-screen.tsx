import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CacheNotice } from '@/components/common/cache-notice'
import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import type { IconName } from '@/components/ui/icon'
import { Tabs } from '@/components/ui/tabs'
import { Text } from '@/components/ui/text'
import { ChatPlaceholder } from '@/features/chats/components/chat-placeholder'
import { useChat } from '@/features/chats/queries/use-queries'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { GridSkeleton } from '@/features/media/components/library/grid-skeleton'
import { LibraryGrid } from '@/features/media/components/library/library-grid'
import type { RootScreenProps } from '@/types/navigation'

import { ContentList } from '../components/content/content-list'
import { useChatMedia, useMatchSource } from '../queries/use-queries'
import { CONTENT_KINDS, type ContentKind } from '../schemas/chat-search.schema'

const CONTENT_ICONS: Record<ContentKind, IconName> = {
  media: 'images-outline',
  files: 'document-outline',
  links: 'link-outline'
}

function ChatMediaGrid({ chatId, emptyState }: { chatId: string; emptyState: ReactElement }): ReactElement {
  return <LibraryGrid query={useChatMedia(chatId)} selection={null} emptyState={emptyState} />
}

function ContentTabs({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chat-search')
  const { isStoredOnly } = useMatchSource()
  const [kind, setKind] = useState<ContentKind>('media')
  const contactName = getContactName(chat.contact)
  const emptyState = (
    <EmptyState
      icon={CONTENT_ICONS[kind]}
      title={t(`content.emptyTitle.${kind}`)}
      message={t('content.emptyMessage', { name: contactName })}
    />
  )

  return (
    <>
      <Tabs tabs={CONTENT_KINDS} selectedTab={kind} getLabel={(tab) => t(`content.tabs.${tab}`)} onSelect={setKind} />
      {isStoredOnly && <CacheNotice message={t('content.storedNotice')} />}
      {kind === 'media' ? (
        <ChatMediaGrid chatId={chat.id} emptyState={emptyState} />
      ) : (
        <ContentList key={kind} chatId={chat.id} kind={kind} contactName={contactName} emptyState={emptyState} />
      )}
    </>
  )
}

export function ChatContentScreen({ route }: RootScreenProps<'ChatContent'>): ReactElement {
  const { t } = useTranslation('chat-search')
  const { chat, ...chatStatus } = useChat(route.params.chatId)
  const header = (
    <Header hasBackButton title={t('content.title')}>
      {chat && (
        <Text variant='caption' color='onHeader' numberOfLines={1}>
          {getContactName(chat.contact)}
        </Text>
      )}
    </Header>
  )

  return (
    <Screen header={header}>
      {chat ? <ContentTabs chat={chat} /> : <ChatPlaceholder {...chatStatus} skeleton={<GridSkeleton />} />}
    </Screen>
  )
}
