import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { renderChatScreen } from '../helpers/chat-screen'
import { pressButton } from '../helpers/render-app'

const ORDER_ITEMS = [
  { name: 'Peonies', quantity: 2, unitPrice: '68' },
  { name: 'Vase', quantity: 1, unitPrice: 18.5 }
]
const CONTACTS = {
  type: 'contact',
  contactCards: [
    { name: 'Bea', phone: '+12025550112' },
    { name: 'Paulo', phone: '+1 (202) 555-0177' }
  ]
}

it.each([
  ['an order', { type: 'order', order: { currency: 'usd', items: ORDER_ITEMS } }, ['Order · 3 items', '$154.50']],
  ['a product', { body: 'In stock?', referral: { kind: 'product', title: 'Vase' } }, ['About your product', 'Vase']],
  ['a form', { type: 'form_reply', formReply: { fields: [{ label: 'Rating', value: 0 }] } }, ['Rating', '0']],
  ['an unknown type', { type: 'poll', body: 'Red or white?', isForwarded: true }, ['Forwarded', 'Red or white?']],
  ['a deleted message', { deletedAt: new Date().toISOString() }, ['Maya deleted this message']]
])('shows %s', async (_description, fields, texts) => {
  await renderChatScreen({ messages: [fields] })

  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen()
})

describe('a message with two contacts', () => {
  it('calls the chosen one', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    await renderChatScreen({ messages: [CONTACTS] })

    await pressButton('Call Paulo')

    expect(openUrl).toHaveBeenCalledWith('tel:+12025550177')
  })

  it('fills in the contact form with the chosen one', async () => {
    await renderChatScreen({ messages: [CONTACTS] })

    await pressButton('Add Paulo to contacts')

    expect(await screen.findByDisplayValue('+1 (202) 555-0177')).toBeOnTheScreen()
  })

  it('offers Support no Add', async () => {
    await renderChatScreen({ role: 'support', messages: [CONTACTS] })

    await screen.findByText('Paulo')

    expect(screen.queryByText('Add')).not.toBeOnTheScreen()
  })
})
