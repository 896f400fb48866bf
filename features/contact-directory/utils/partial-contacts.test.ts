import { parseSearchQuery } from '@/lib/text/text-search'
import { createChat } from '@/test/helpers/records'

import { findPartialContacts } from './partial-contacts'

it('lists the matching contacts of the list and of the chats once, by name', () => {
  const [ana, dana, tom] = ['Ana', 'Dana', 'Tom'].map((name) => ({ id: name, name }))
  const chats = [dana, ana].map((contact) => createChat({ contact }))

  const contacts = findPartialContacts([dana, tom], chats, parseSearchQuery('ana'))

  expect(contacts.map(({ name }) => name)).toEqual(['Ana', 'Dana'])
})
