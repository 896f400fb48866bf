import { getPrecedingTeamText, toTranscript } from './transcript'

function createMessage(direction, body, fields = {}) {
  return { id: body, type: 'text', status: 'sent', direction, body, ...fields }
}

it('marks a photo and keeps its caption', () => {
  expect(toTranscript([createMessage('in', 'This one?', { type: 'image' })])).toMatchObject([
    { role: 'customer', text: '[image] This one?' }
  ])
})

it('gives a private note its own role', () => {
  expect(toTranscript([createMessage('out', 'Pays late', { type: 'note' })])).toMatchObject([{ role: 'note' }])
})

it('leaves a failed message out of the transcript', () => {
  expect(toTranscript([createMessage('out', 'Refund sent', { status: 'failed' })])).toEqual([])
})

describe('getPrecedingTeamText', () => {
  const messages = [
    createMessage('in', 'Hello'),
    createMessage('out', 'Your name?'),
    createMessage('out', 'And the order number?'),
    createMessage('out', 'Regular customer', { type: 'note' }),
    createMessage('in', 'Maya'),
    createMessage('in', '4512'),
    createMessage('out', 'Thanks')
  ]

  it.each(['Maya', '4512'])('joins the team’s questions before the answer %s', (messageId) => {
    expect(getPrecedingTeamText(messages, messageId)).toBe('Your name?\nAnd the order number?')
  })

  it('returns null before the team has written', () => {
    expect(getPrecedingTeamText(messages, 'Hello')).toBeNull()
  })
})
