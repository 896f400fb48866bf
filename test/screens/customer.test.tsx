import { screen, waitFor } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'
import { Linking } from 'react-native'

import { CUSTOMER, openChat, renderChatScreen, renderTemplatePicker, sendTextMessage } from '../helpers/chat-screen'
import { pressButton, pressText, renderApp, typeInField } from '../helpers/render-app'

const NOTE = 'Ring twice'

function renderCustomerChat({ contact = {}, message = {}, ...options } = {}) {
  const fields = { body: 'Hello', contact: { ...CUSTOMER, id: 'maya', ...contact }, ...message }
  return renderChatScreen({ messages: [fields], ...options })
}

async function renderContact(options = {}) {
  const app = await renderCustomerChat(options)
  await pressButton('More options')
  await pressButton('View contact')
  await screen.findByText('Last chat')
  return { ...app, fetchContact: () => app.site.requestAsAdmin('GET', '/contacts/maya') }
}

it('does not repeat the number of a contact without a name', async () => {
  const contact = { ...CUSTOMER, name: null }
  await renderApp({
    siteData: { chatCount: 0 },
    prepare: ({ site }) => site.addInboundMessage({ contact, body: 'Hello' })
  })
  await openChat('+1 202 555 0142')

  await pressButton('More options')
  await pressButton('View contact')

  expect(await screen.findByText('Copy phone number')).toBeOnTheScreen()
})

describe('the customer note', () => {
  it('is saved for the team without sending a message', async () => {
    const { site, chatId, fetchContact } = await renderContact()

    await pressText('Add a customer note')
    await typeInField('Note about Maya Collins', ` ${NOTE}\n`)
    await pressButton('Save')
    await screen.findByRole('button', { name: 'Edit customer note' })

    expect(await fetchContact()).toMatchObject({ name: CUSTOMER.name, note: NOTE })
    expect(await site.getMessages(chatId)).toHaveLength(1)
  })

  describe('that a teammate saves while the user is editing it', () => {
    const TEAMMATE_NOTE = 'Allergic to lilies'

    async function saveAfterTeammate() {
      const app = await renderContact()
      await pressText('Add a customer note')
      await typeInField('Note about Maya Collins', NOTE)
      await app.site.requestAsAdmin('PATCH', '/contacts/maya', { note: TEAMMATE_NOTE })
      await pressButton('Save')
      return app
    }

    it('is kept until the user has answered', async () => {
      const { fetchContact } = await saveAfterTeammate()

      await screen.findByText('A teammate just changed this')

      expect(await fetchContact()).toMatchObject({ note: TEAMMATE_NOTE })
    })

    it('can be replaced', async () => {
      const { fetchContact } = await saveAfterTeammate()

      await pressButton('Use mine')

      await waitFor(async () => expect(await fetchContact()).toMatchObject({ note: NOTE }))
    })
  })

  it('has its first line pinned in the chat', async () => {
    await renderCustomerChat({ contact: { note: `${NOTE}\nSecond line` } })

    expect(await screen.findByText(NOTE)).toBeOnTheScreen()
  })

  it('is refused above 1,000 characters', async () => {
    await renderContact()

    await pressText('Add a customer note')
    await typeInField('Note about Maya Collins', 'a'.repeat(1001))
    await pressButton('Save')

    expect(await screen.findByText(/The character limit is 1,000/)).toBeOnTheScreen()
  })

  it('follows a teammate’s edit', async () => {
    const { site } = await renderContact()

    await site.requestAsAdmin('PATCH', '/contacts/maya', { note: NOTE })

    expect(await screen.findByText(NOTE)).toBeOnTheScreen()
  })

  it('is read-only for Support', async () => {
    await renderContact({ role: 'support', contact: { note: NOTE } })

    expect(screen.getByText(NOTE)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Edit customer note' })).toBeNull()
  })
})

describe('the contact screen', () => {
  it('shows since when the contact is a customer', async () => {
    await renderContact({ contact: { createdAt: '2025-03-15T12:00:00Z' } })

    expect(screen.getByText('Customer since March 2025')).toBeOnTheScreen()
  })

  it('offers and requests nothing optional on a site with only the base contract', async () => {
    const { site } = await renderContact({ prepare: ({ site }) => site.limitToBaseContract() })

    expect(screen.queryByText(/customer note|Photos, files|^Block|^Search$/)).toBeNull()
    expect(await site.getUnknownRequests()).toEqual([])
  })
})

describe('Call', () => {
  it('opens the dialler with one tap in the chat', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    await renderCustomerChat()

    await pressButton('Call')

    expect(openUrl).toHaveBeenCalledWith(`tel:${CUSTOMER.phone}`)
  })

  it('is absent for a contact without a number', async () => {
    await renderCustomerChat({ contact: { phone: null, username: 'maya' } })

    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull()
  })
})

describe('blocking', () => {
  const blockCustomer = ({ site }) => site.requestAsAdmin('PATCH', '/contacts/maya', { isBlocked: true })

  it('replaces the composer after a confirmation, also without a socket', async () => {
    await renderContact({ role: 'manager', prepare: ({ site }) => site.setSocketBlocked(true) })

    await pressText('Block Maya Collins')
    await pressButton('Block')
    await screen.findByText('Unblock Maya Collins')
    await pressButton('Back')

    expect(await screen.findByText('This customer is blocked')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Message')).toBeNull()
  })

  it('is undone from the chat', async () => {
    await renderCustomerChat({ prepare: blockCustomer })

    await pressButton('Unblock Maya Collins')
    await pressButton('Unblock')

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen()
  })

  it('fails a queued reply with its reason', async () => {
    const { site, adapters } = await renderCustomerChat()
    adapters.connectivity.setOnline(false)
    await sendTextMessage('Goodbye')
    await blockCustomer({ site })

    adapters.connectivity.setOnline(true)

    expect(await screen.findByText('This customer is blocked.')).toBeOnTheScreen()
  })

  it('no longer calls the customer blocked under a failed reply once they are unblocked', async () => {
    const { site } = await renderCustomerChat()
    await site.addFault({
      method: 'POST',
      pathSubstring: '/messages',
      statusCode: 409,
      body: { code: 'contact_blocked' }
    })

    await sendTextMessage('Goodbye')

    expect(await screen.findByText('This customer was blocked at the time.')).toBeOnTheScreen()
  })

  it('changes nothing while offline', async () => {
    const { adapters, fetchContact } = await renderContact()
    await pressText('Block Maya Collins')
    adapters.connectivity.setOnline(false)

    await pressButton('Block')
    await waitFor(() => expect(screen.queryByText('Block Maya Collins?')).toBeNull())

    expect(await fetchContact()).toMatchObject({ isBlocked: false })
  })

  it('is not offered to an Agent', async () => {
    await renderContact({ role: 'agent' })

    expect(screen.queryByText('Block Maya Collins')).toBeNull()
  })

  it('tells an Agent who can unblock', async () => {
    await renderCustomerChat({ role: 'agent', prepare: blockCustomer })

    expect(screen.getByText('A Manager or Admin can unblock them.')).toBeOnTheScreen()
  })

  it('is disabled with its reason outside the reply window', async () => {
    await renderContact({ message: { createdAt: subHours(new Date(), 25).toISOString() } })

    expect(screen.getByText(/only within 24 hours/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Block/ })).toBeNull()
  })
})

it('disables only marketing templates for a customer who has opted out', async () => {
  const createdAt = subHours(new Date(), 25).toISOString()

  await renderTemplatePicker({
    messages: [{ body: 'Stop', createdAt, contact: { ...CUSTOMER, isMarketingOptedOut: true } }]
  })

  expect(await screen.findByRole('button', { name: /Seasonal offer/, disabled: true })).toHaveTextContent(
    /opted out of marketing/
  )
  expect(screen.getByRole('button', { name: /Delivery update/ })).toBeEnabled()
})
