import { contactSchema } from '../schemas/contact.schema'
import { getContactListOptions } from './options'

it('lists a contact once when two pages contain it', () => {
  const page = { items: [contactSchema.parse({ id: 'contact-1', name: 'Ana' })], params: {} }

  const { contacts } = getContactListOptions({}).select({ pages: [page, page] })

  expect(contacts).toEqual(page.items)
})
