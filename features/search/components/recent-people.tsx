import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'

import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { MAX_FONT_SCALE } from '@/constants/typography'
import { useAccountClient } from '@/context/account-client-context'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useOpenContact } from '@/features/contact-directory/hooks/use-open-contact'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import { getContactOptions } from '@/features/contacts/queries/options'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { useOpenChat } from '@/hooks/use-open-chat'

const COLUMN_WIDTH_DP = 80

/** Opens the person's chat if it is cached, and their contact otherwise. */
function RecentPerson({ storedContact, chat }: { storedContact: Contact; chat: Chat | undefined }): ReactElement {
  const openChat = useOpenChat()
  const openContact = useOpenContact()
  const { fontScale } = useWindowDimensions()
  // The person may have been renamed since `storedContact` was stored. Sync keeps only a chat's contact current.
  const contactQuery = useQuery({ ...getContactOptions(useAccountClient(), storedContact.id), enabled: !chat })
  const contact = chat?.contact ?? contactQuery.data ?? storedContact

  return (
    <Pressable
      onPress={() => (chat ? openChat({ chatId: chat.id }) : openContact(contact))}
      className='items-center gap-1.5 px-1'
      style={{ width: COLUMN_WIDTH_DP * Math.min(fontScale, MAX_FONT_SCALE) }}
    >
      <ContactAvatar contact={contact} size={56} />
      <Text variant='label' numberOfLines={2} className='max-w-full text-center font-normal'>
        {getContactName(contact)}
      </Text>
    </Pressable>
  )
}

export function RecentPeople({ contacts }: { contacts: Contact[] }): ReactElement {
  const chats = useCachedChats()

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      contentContainerClassName='px-1 pb-4 pt-1'
    >
      {contacts.map((contact) => (
        <RecentPerson
          key={contact.id}
          storedContact={contact}
          chat={chats.find((chat) => chat.contactId === contact.id)}
        />
      ))}
    </ScrollView>
  )
}
