import { contactSchema } from '../schemas/contact.schema'
import { getContactName, getContactSubtitle } from './contact-name'

it.each([
  [{ name: 'Maya Collins', phone: '+12025550142' }, 'Maya Collins', '+1 202 555 0142'],
  [{ name: 'Maya Collins', username: 'maya' }, 'Maya Collins', '@maya'],
  [{ name: '  ', phone: '+12025550142' }, '+1 202 555 0142', null],
  [{ username: '@maya' }, '@maya', null]
])('displays %j as %j above %j', (fields, expectedName, expectedSubtitle) => {
  const contact = contactSchema.parse({ id: 'contact-1', ...fields })

  expect([getContactName(contact), getContactSubtitle(contact)]).toEqual([expectedName, expectedSubtitle])
})
