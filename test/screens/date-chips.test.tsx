import { screen } from '@testing-library/react-native'
import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'
import { subMonths } from 'date-fns/subMonths'

import { extractEntities } from '@/features/ai/utils/extract-entities'

import { openChatWithAi } from '../helpers/ai'
import { CUSTOMER, openChat } from '../helpers/chat-screen'
import { pressButton, pressText } from '../helpers/render-app'

it('labels a date chip with the day that it resolved to', async () => {
  await openChatWithAi({ body: 'I need them in 3 days' })

  expect(await screen.findByText(format(addDays(new Date(), 3), 'EEEE · MMM d'))).toBeOnTheScreen()
})

it('shows no chip for a day that has passed since the message was sent', async () => {
  const sentAt = subMonths(new Date(), 1)
  await openChatWithAi({
    body: 'I need order 4512 next week',
    tools: { extract: (input) => extractEntities({ ...input, sentAt }) }
  })

  await screen.findByRole('button', { name: 'Order number: 4512' })

  expect(screen.queryByRole('button', { name: /^Date: / })).toBeNull()
})

it('extracts the entities of a message once', async () => {
  const extract = jest.fn(extractEntities)
  await openChatWithAi({ body: 'Tomorrow is fine', tools: { extract } })
  await screen.findByRole('button', { name: /^Date: / })

  await pressButton('Back')
  await openChat(CUSTOMER.name)
  await screen.findByRole('button', { name: /^Date: / })

  expect(extract).toHaveBeenCalledTimes(1)
})

it.each(['Tomorrow is fine', 'Today at 00:00 is fine'])('creates one reminder from two taps on "%s"', async (body) => {
  const app = await openChatWithAi({ body })

  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await pressButton(/^Date: /)
    await pressText('Remind')
    await screen.findByText(/^Reminder set/)
  }

  expect(app.getSession().reminders.getReminders()).toHaveLength(1)
})
