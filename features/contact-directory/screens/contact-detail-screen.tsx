import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { IconButton } from '@/components/ui/icon-button'
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { RecentMedia } from '@/features/chat-search/components/content/recent-media'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getSavedName } from '@/features/contacts/utils/contact-name'
import { useCapability } from '@/hooks/use-capability'
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus'
import type { RootScreenProps } from '@/types/navigation'

import { ContactNoteCard } from '../components/contact-note-card'
import { ContactSummary } from '../components/contact-summary'
import { LastChatRows } from '../components/last-chat-rows'
import { RestrictionRows } from '../components/restriction-rows'
import { useContactWithFallback } from '../hooks/use-contact-with-fallback'

function ContactSkeleton(): ReactElement {
  return (
    <Skeleton className='items-center gap-4 bg-surface p-4'>
      <SkeletonBlock className='h-[72px] w-[72px] rounded-full' />
      <SkeletonBlock className='h-7 w-1/2' />
      <SkeletonBlock className='h-14 w-full rounded-xl' />
    </Skeleton>
  )
}

function ContactSections({ contact }: { contact: Contact }): ReactElement {
  const hasDetails = useCapability('contact_details')
  const hasChatSearch = useCapability('chat_search')
  // `LastChatRows` fetches a chat that is not cached.
  const chat = useCachedChats().find(({ id }) => id === contact.lastChatId)

  return (
    <ScreenScrollView className='gap-2'>
      <ContactSummary contact={contact} chat={chat} />
      {hasDetails && <ContactNoteCard contact={contact} />}
      {hasChatSearch && chat && <RecentMedia chatId={chat.id} />}
      <LastChatRows chatId={contact.lastChatId} />
      <RestrictionRows contact={contact} chat={chat} />
    </ScreenScrollView>
  )
}

export function ContactDetailScreen({ navigation, route }: RootScreenProps<'ContactDetail'>): ReactElement {
  const { t } = useTranslation('contact-directory')
  const { contactId } = route.params
  const canEditContacts = usePermission('editContacts')
  const contactQuery = useContactWithFallback(contactId)
  useRefetchOnFocus(contactQuery.refetch)

  const editButton = canEditContacts && contactQuery.data && (
    <IconButton
      icon='create-outline'
      color='onHeader'
      label={t(getSavedName(contactQuery.data) === null ? 'detail.addName' : 'detail.editName')}
      onPress={() => navigation.navigate('ContactForm', { contactId })}
    />
  )

  return (
    <Screen
      background='surfaceGrouped'
      header={<Header hasBackButton title={t('detail.title')} actions={editButton} />}
    >
      <QueryContent query={contactQuery} skeleton={<ContactSkeleton />}>
        {(contact) => <ContactSections contact={contact} />}
      </QueryContent>
    </Screen>
  )
}
