import { createMessage } from '@/test/helpers/records'

import { getPrecedingTeamText, createTranscript } from './transcript'

function createTextMessage(direction, body, fields = {}) {
  return createMessage({ id: body, direction, body, ...fields })
}

it('marks a photo and keeps its caption', () => {
  expect(createTranscript([createTextMessage('in', 'This one?', { type: 'image' })])).toMatchObject([
    { role: 'customer', text: '[image] This one?' }
  ])
})

it.each([
  [
    { type: 'order', order: { currency: 'USD', items: [{ name: 'Vase', quantity: 2, unitPrice: 18 }] } },
    '[order] 2 × Vase @ 18 USD'
  ],
  [{ type: 'form_reply', formReply: { fields: [{ label: 'Guests', value: 80 }] } }, '[form reply] Guests: 80'],
  [{ type: 'contact', contactCards: [{ name: 'Bea' }, { name: 'Paulo' }] }, '[contact] Bea; Paulo'],
  [
    { type: 'location', location: { latitude: 1, longitude: 2, address: '18 Alder St' } },
    '[location] 18 Alder St; 1, 2'
  ],
  [{ body: 'In stock?', referral: { kind: 'product', title: 'Vase' } }, '[about the product: Vase] In stock?'],
  [{ body: 'Gate code 12', isForwarded: true }, '[forwarded] Gate code 12'],
  [{ body: 'My card number', deletedAt: '2026-05-04T10:00:00Z' }, '[deleted]']
])('describes %j to the model', (fields, text) => {
  expect(createTranscript([createMessage(fields)])).toMatchObject([{ text }])
})

it('gives a private note its own role', () => {
  expect(createTranscript([createTextMessage('out', 'Pays late', { type: 'note' })])).toMatchObject([{ role: 'note' }])
})

it('leaves a failed message out of the transcript', () => {
  expect(createTranscript([createTextMessage('out', 'Refund sent', { status: 'failed' })])).toEqual([])
})

describe('getPrecedingTeamText', () => {
  const messages = [
    createTextMessage('in', 'Hello'),
    createTextMessage('out', 'Your name?'),
    createTextMessage('out', 'And the order number?'),
    createTextMessage('out', 'Regular customer', { type: 'note' }),
    createTextMessage('in', 'Maya'),
    createTextMessage('in', '4512'),
    createTextMessage('out', 'Thanks')
  ]

  it.each(['Maya', '4512'])('joins the team’s questions before the answer %s', (messageId) => {
    expect(getPrecedingTeamText(messages, messageId)).toBe('Your name?\nAnd the order number?')
  })

  it('returns null before the team has written', () => {
    expect(getPrecedingTeamText(messages, 'Hello')).toBeNull()
  })
})

it('leaves an event line out of the transcript', () => {
  expect(createTranscript([createTextMessage('out', 'Chat closed', { type: 'event' })])).toEqual([])
})
