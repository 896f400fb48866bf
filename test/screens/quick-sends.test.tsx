import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'

import {
  CUSTOMER_QUESTION,
  pressMessageAction,
  renderChatScreen,
  renderTemplatePicker,
  typeDraft
} from '../helpers/chat-screen'
import { pressButton, pressText, renderApp, typeInField } from '../helpers/render-app'

const OMAR = { name: 'Omar Reyes', phone: '+12025550101' }
const RITA = { name: 'Rita Okafor', phone: '+12025550102' }

async function getLastMessage({ site, chatId }) {
  await screen.findByLabelText('Sent')
  return (await site.getMessages(chatId)).at(-1)
}

it('lets Support send a saved reply with its file in three taps', async () => {
  const app = await renderChatScreen({ role: 'support' })

  await pressButton('Choose a saved reply')
  await pressText('/prices')
  await pressButton('Send')

  expect(await getLastMessage(app)).toMatchObject({
    type: 'file',
    mediaId: 'price-list',
    body: expect.stringContaining('Maya')
  })
})

it('saves a file from the phone with a reply', async () => {
  const { site, adapters } = await renderApp({ role: 'manager', siteData: { chatCount: 0 } })
  adapters.media.filePicker.selectFiles([{ fileName: 'Care.pdf', mime: 'application/pdf' }])
  await pressText('More')
  await pressText('Saved replies')
  await pressText('/care')

  await pressButton('Add files')
  await pressText('Browse files')
  await screen.findByRole('button', { name: /Remove Care\.pdf/ })
  await pressButton('Save')

  await waitFor(async () => {
    const { items } = await site.requestAsAdmin('GET', '/saved-replies')
    expect(items.find(({ shortcut }) => shortcut === 'care').media).toMatchObject([{ fileName: 'Care.pdf' }])
  })
})

it('marks a saved reply whose file was deleted', async () => {
  await renderChatScreen({ prepare: ({ site }) => site.requestAsAdmin('DELETE', '/media/price-list') })

  await pressButton('Choose a saved reply')

  expect(await screen.findByRole('button', { name: /\/prices/ })).toHaveTextContent(/File deleted/)
})

describe('the shop’s location', () => {
  async function sendLocation() {
    await pressButton('Attach')
    await pressButton('Location')
    await pressButton('Send location')
  }

  it('is sent in three taps, under the business’s name', async () => {
    const app = await renderChatScreen({ role: 'support' })

    await sendLocation()

    expect((await getLastMessage(app)).location).toMatchObject({ name: 'Fern & Field Florist', latitude: 38.9097 })
  })

  it('leaves the draft in the composer', async () => {
    await renderChatScreen()
    await typeDraft('See you soon')

    await sendLocation()
    await screen.findByLabelText('Sent')

    expect(screen.getByDisplayValue('See you soon')).toBeOnTheScreen()
  })

  it('is absent on a site without the capability', async () => {
    await renderChatScreen({ prepare: ({ site }) => site.setCapabilities([]) })

    await pressButton('Attach')
    await screen.findByRole('button', { name: 'Saved reply' })

    expect(screen.queryByRole('button', { name: 'Location' })).toBeNull()
  })
})

describe('forwarding', () => {
  async function renderChooser(fields = {}, messageFields = {}) {
    const message = { body: CUSTOMER_QUESTION, ...messageFields }
    const { site, chatId: sourceChatId } = await renderChatScreen({ messages: [message] })
    const { chat } = await site.addInboundMessage({ contact: OMAR, body: 'Hello', ...fields })
    await pressMessageAction(message.body, 'Forward')
    return { site, sourceChatId, chat, row: await screen.findByRole('checkbox', { name: /Omar Reyes/ }) }
  }

  it('names the recipient, and sends on Send', async () => {
    const { site, chat, row } = await renderChooser()

    fireEvent.press(row)
    await screen.findByText('To Omar Reyes')
    await pressButton('Send')

    await waitFor(async () =>
      expect((await site.getMessages(chat.id)).map(({ body }) => body)).toEqual(['Hello', CUSTOMER_QUESTION])
    )
  })

  it('sends a file without the caption that was removed', async () => {
    const { site, chat, row } = await renderChooser({}, { type: 'file', mediaId: 'price-list' })
    fireEvent.press(row)

    await pressButton('Remove caption')
    await pressButton('Send')

    await waitFor(async () =>
      expect((await site.getMessages(chat.id)).at(-1)).toMatchObject({ type: 'file', body: null })
    )
  })

  it.each([
    [{ mime: 'application/zip', sizeBytes: 1000 }, 'A business can’t send this type of file.'],
    [{ mime: 'image/jpeg', sizeBytes: 6_000_000 }, /over the limit of 5/]
  ])('refuses the file %j with its reason', async (fields, expectedReason) => {
    const media = { id: 'price-list', url: '/media/price-list/content', createdAt: new Date().toISOString(), ...fields }
    await renderChatScreen({ messages: [{ type: 'file', body: CUSTOMER_QUESTION, media }] })

    await pressMessageAction(CUSTOMER_QUESTION, 'Forward')

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen()
  })

  it('refuses a message that the customer deletes while the chooser is open', async () => {
    const { site, sourceChatId } = await renderChooser()

    await site.deleteMessage((await site.getMessages(sourceChatId))[0])

    expect(await screen.findByText('The message or its file was deleted.')).toBeOnTheScreen()
  })

  it('disables Send while the caption is over the platform’s limit', async () => {
    const { row } = await renderChooser({}, { type: 'file', mediaId: 'price-list', body: 'a'.repeat(1025) })

    fireEvent.press(row)
    await screen.findByText('To Omar Reyes')

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })

  it('disables a chat whose reply window has expired', async () => {
    const { row } = await renderChooser({ createdAt: subHours(new Date(), 25).toISOString() })

    expect(row).toBeDisabled()
  })

  it('drops a selected recipient whom a teammate blocks', async () => {
    const { site, chat, row } = await renderChooser()
    fireEvent.press(row)

    await site.requestAsAdmin('PATCH', `/contacts/${chat.contactId}`, { isBlocked: true })
    await screen.findByRole('checkbox', { name: /Blocked/ })

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })
})

describe('a round of templates', () => {
  it('names the recipient and the business while fields are empty', async () => {
    await renderTemplatePicker()

    await pressText('Delivery update')

    expect(await screen.findByText('To Maya Collins · from Fern & Field Florist')).toBeOnTheScreen()
  })

  it('sends the next template in the chosen contact’s existing chat', async () => {
    const { site } = await renderTemplatePicker()
    const { chat } = await site.addInboundMessage({ contact: OMAR, body: 'Hello' })
    await pressText('Check in')
    await pressButton('Send')

    await pressButton('Send to another contact')
    await pressText('Omar Reyes')
    await pressButton('Send')

    await waitFor(async () =>
      expect((await site.getMessages(chat.id)).map(({ type }) => type)).toEqual(['text', 'template'])
    )
  })

  it('starts the next contact’s form with only their own name', async () => {
    await renderTemplatePicker({ prepare: ({ site }) => site.requestAsAdmin('POST', '/contacts', OMAR) })
    await pressText('Delivery update')
    await typeInField(/^Field 2/, 'at 18 Alder Street')
    await pressButton('Send')

    await pressButton('Send to another contact')
    await typeInField('Search contacts', 'omar')
    await pressText('Omar Reyes')

    expect(await screen.findByLabelText(/^Field 1/)).toHaveDisplayValue('Omar')
    expect(screen.getByLabelText(/^Field 2/)).toHaveDisplayValue('')
  })

  async function renderRecipientPicker({ isOmarBlocked = false } = {}) {
    const app = await renderTemplatePicker()
    const { chat } = await app.site.addInboundMessage({ contact: OMAR, body: 'Hello' })
    await app.site.requestAsAdmin('PATCH', `/contacts/${chat.contactId}`, { isBlocked: isOmarBlocked })
    await app.site.addInboundMessage({ contact: RITA, body: 'Hello' })
    await pressText('Delivery update')
    await typeInField(/^Field 2/, 'on Friday')
    await pressButton('Send')
    await pressButton('Send to another contact')
    return app
  }

  it('replaces the first contact’s name if a second contact is tapped while the form opens', async () => {
    await renderRecipientPicker()
    const secondRow = await screen.findByText('Rita Okafor')
    await pressText('Omar Reyes')
    await screen.findByDisplayValue('Omar')

    fireEvent.press(secondRow)
    await screen.findByText(/^To Rita Okafor ·/)

    expect(screen.getByLabelText(/^Field 1/)).toHaveDisplayValue('Rita')
  })

  it('disables a blocked contact', async () => {
    await renderRecipientPicker({ isOmarBlocked: true })

    expect(await screen.findByRole('button', { name: /Omar Reyes/ })).toBeDisabled()
  })

  it('searches the stored contacts while offline', async () => {
    const { adapters } = await renderRecipientPicker()
    adapters.connectivity.setOnline(false)

    await typeInField('Search contacts', 'rita')

    await waitFor(() => expect(screen.queryByText('Omar Reyes')).toBeNull())
    expect(screen.getByText('Rita Okafor')).toBeOnTheScreen()
  })
})
