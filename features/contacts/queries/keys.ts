import type { ContactListParams } from '../api/contacts.api'

export const contactKeys = {
  lists: ['contacts', 'list'] as const,
  list: (params: ContactListParams) => [...contactKeys.lists, params] as const,
  detail: (contactId: string) => ['contacts', 'detail', contactId] as const
}
