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
