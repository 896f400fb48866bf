import fc from 'fast-check'

import { createMessage, createTimestamp } from '@/test/helpers/records'

import { quotedMessageSchema, statusUpdateSchema } from '../schemas/message.schema'
import { applyMessage, applyNewestPage, applyPage, applyUpdate, EMPTY_HISTORY, listMessages } from './chat-history'

const original = createMessage({ id: 'address', body: '14 Oak Road' })
const firstEdit = createMessage({ ...original, body: '40 Oak Road', editedAt: createTimestamp(2) })
const secondEdit = createMessage({ ...original, body: '41 Oak Road', editedAt: createTimestamp(3) })
const deletion = createMessage({ id: 'address', deletedAt: createTimestamp(4) })
const answer = createMessage({ id: 'answer', createdAt: createTimestamp(1), replyToId: 'address', replyTo: original })

const createPage = (...items) => ({ items, nextCursor: null, previousCursor: null })

const EDIT_STEPS = [
  (history) => applyMessage(history, original, 'connection'),
  (history) => applyMessage(history, answer, 'connection'),
  (history) => applyNewestPage(history, createPage(answer, original), 'connection'),
  (history) => applyPage(history, createPage(answer, firstEdit), {}),
  (history) => applyUpdate(history, firstEdit),
  (history) => applyUpdate(history, secondEdit)
]

function checkEveryOrder(steps, checkHistory) {
  const orders = fc.shuffledSubarray(steps, { minLength: steps.length })
  fc.assert(
    fc.property(orders, (order) => checkHistory(order.reduce((history, step) => step(history), EMPTY_HISTORY))),
    { seed: 1 }
  )
}

it('ends with the latest edit in the message and its quote, in any order of arrival', () => {
  checkEveryOrder(EDIT_STEPS, (history) => {
    expect(listMessages(history)).toMatchObject([{ body: '41 Oak Road' }, { replyTo: { body: '41 Oak Road' } }])
  })
})

it('keeps no text of a deleted message, in any order of arrival', () => {
  checkEveryOrder([...EDIT_STEPS, (history) => applyUpdate(history, deletion)], (history) => {
    expect(JSON.stringify(history)).not.toContain('Oak Road')
  })
})

it('keeps the later of two edits with the same timestamp', () => {
  const history = applyMessage(EMPTY_HISTORY, firstEdit, null)

  const editedHistory = applyUpdate(history, { ...firstEdit, body: '41 Oak Road' })

  expect(listMessages(editedHistory)).toMatchObject([{ body: '41 Oak Road' }])
})

it('adds no message for an update of one that is not loaded', () => {
  expect(listMessages(applyUpdate(EMPTY_HISTORY, firstEdit))).toEqual([])
})

it('deletes a loaded message that a quote reports as deleted', () => {
  const history = applyMessage(EMPTY_HISTORY, original, null)

  const updatedHistory = applyMessage(history, { ...answer, replyTo: quotedMessageSchema.parse(deletion) }, null)

  expect(listMessages(updatedHistory)[0]).toMatchObject({ body: null, deletedAt: deletion.deletedAt })
})

it('preserves the identity of the messages that an update does not change', () => {
  const other = createMessage({ id: 'other', createdAt: createTimestamp(1) })
  const history = applyNewestPage(EMPTY_HISTORY, createPage(other, original), null)

  expect(listMessages(applyUpdate(history, firstEdit))[1]).toBe(other)
})

it('discards the content that a site sends with a deleted message', () => {
  const location = { latitude: 1, longitude: 2, name: 'Home' }

  expect(createMessage({ ...original, location, deletedAt: createTimestamp(4) })).toEqual(deletion)
})

it('parses the status "played" as read', () => {
  expect(statusUpdateSchema.parse({ chatId: '1', messageId: '2', status: 'played' }).status).toBe('read')
})
