import { screen } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'

import { CUSTOMER, renderChatScreen } from '../helpers/chat-screen'
import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

const FORMATTED_PHONE = '+1 202 555 0142'

async function renderContacts(role) {
  await renderApp({
    role,
    siteData: { chatCount: 0 },
    prepare: ({ site }) => site.requestAsAdmin('POST', '/contacts', CUSTOMER)
  })
  await openTab('Contacts')
  await screen.findByText(FORMATTED_PHONE)
}

describe('Acceptance check 8: Support role limits', () => {
  it('shows Support no chat icon or Add contact in Contacts', async () => {
    await renderContacts('support')

    expect(screen.queryByLabelText(/^Message|^Add contact/)).toBeNull()
  })

  it.each([
    ['support', 0],
    ['agent', 1]
  ])('shows the role %s %i Message buttons on a contact', async (role, expectedCount) => {
    await renderContacts(role)

    await pressText(FORMATTED_PHONE)
    await screen.findByLabelText('Copy phone number')

    expect(screen.queryAllByRole('button', { name: 'Message' })).toHaveLength(expectedCount)
  })

  it('hides templates in the composer and its attachment panel', async () => {
    await renderChatScreen({ role: 'support' })

    await pressButton('Attach')
    await screen.findByText('Saved reply')

    expect(screen.queryByRole('button', { name: /template/i })).toBeNull()
  })

  it('hides Send template after the reply window has expired', async () => {
    const createdAt = subHours(new Date(), 25).toISOString()

    await renderChatScreen({ role: 'support', messages: [{ body: 'Hello', createdAt }] })

    expect(await screen.findByText(/reply window has ended/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /template/i })).toBeNull()
  })
})
