import { useNavigation } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'

import { contactKeys } from '@/features/contacts/queries/keys'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

/** Opens a contact's detail screen, which shows the given record while it fetches the current one. */
export function useOpenContact(): (contact: Contact) => void {
  const navigation = useNavigation()
  const queryClient = useQueryClient()

  return (contact) => {
    queryClient.setQueryData(contactKeys.detail(contact.id), contact)
    navigation.navigate('ContactDetail', { contactId: contact.id })
  }
}
