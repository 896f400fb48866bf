import { createReminderFormSchema } from './reminder-form.schema'
import { MAX_REMINDER_LENGTH } from './reminder.schema'

const PAST_TIME = '2020-01-01T09:00:00.000Z'
const VALID_INPUT = { text: 'Call', chatId: 'chat-1', dueAt: '2999-01-01T09:00:00.000Z' }

function getErrorKeys(fields, savedDueAt) {
  const { error } = createReminderFormSchema((key) => key, savedDueAt).safeParse({ ...VALID_INPUT, ...fields })
  return error?.issues.map(({ message }) => message) ?? []
}

describe('createReminderFormSchema', () => {
  it.each([
    ['errors.textRequired', { text: ' \n' }],
    ['errors.textTooLong', { text: 'x'.repeat(MAX_REMINDER_LENGTH + 1) }],
    ['errors.chatRequired', { chatId: '' }],
    ['errors.timeInPast', { dueAt: PAST_TIME }]
  ])('reports %s', (expectedKey, fields) => {
    expect(getErrorKeys(fields)).toEqual([expectedKey])
  })

  it('accepts the unchanged time of an overdue reminder', () => {
    expect(getErrorKeys({ dueAt: PAST_TIME }, PAST_TIME)).toEqual([])
  })
})
