import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/icon-button'
import { Spinner } from '@/components/ui/spinner'
import { ContactRow } from '@/features/contacts/components/contact-row'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import type { SearchQuery } from '@/lib/text/text-search'

interface ContactListRowProps {
  contact: Contact
  query: SearchQuery
  hasSeparator: boolean
  isOpeningChat: boolean
  onPress: (contact: Contact) => void
  /** Without it the row has no chat icon. */
  onMessage?: (contact: Contact) => void
}

export function ContactListRow({
  contact,
  query,
  hasSeparator,
  isOpeningChat,
  onPress,
  onMessage
}: ContactListRowProps): ReactElement {
  const { t } = useTranslation('contact-directory')
  const messageButton = onMessage && (
    <IconButton
      icon='chatbubble-outline'
      iconSize={22}
      color='actionText'
      label={t('messageContact', { name: getContactName(contact) })}
      onPress={() => onMessage(contact)}
    />
  )

  return (
    <ContactRow
      contact={contact}
      query={query}
      hasSeparator={hasSeparator}
      // The hairline ends before the letter index.
      separatorClassName='end-6'
      control={isOpeningChat ? <Spinner /> : messageButton}
      onPress={() => onPress(contact)}
    />
  )
}
