import { expect, test } from './helpers/fixtures'
import { SITE_ORIGIN } from './helpers/network'

async function submitPairingForm(phone, siteUrl, pairingCode) {
  await phone.pressText('Enter code manually')
  await phone.fillInput('Site address', siteUrl)
  await phone.fillInput('Pairing code', pairingCode)
  await phone.pressText('Connect')
}

test('passes NativeWind’s styles to the native views', async ({ phone }) => {
  const button = await phone.findByLabel('Scan code')
  const buttonText = await phone.findByText('Scan code')

  // These come from a static class, a theme variable and a text class. A bundle without styles still has every label.
  expect(button.props).toMatchObject({ minHeight: expect.any(Number), backgroundColor: expect.any(Number) })
  expect(buttonText.props).toMatchObject({ fontSize: expect.any(Number) })
})

test('sets horizontal padding on the start and end edges, so that ps-* and pe-* can override it', async ({ phone }) => {
  const { props } = await phone.findByLabel('Scan code')

  expect(props).toMatchObject({ paddingStart: expect.any(Number), paddingEnd: expect.any(Number) })
  expect(props).not.toHaveProperty('paddingLeft')
})

test('refuses a site without HTTPS', async ({ phone, site }) => {
  const { siteUrl, pairingCode } = await site.createPairingCode('agent')

  await submitPairingForm(phone, siteUrl, pairingCode)

  expect(
    await phone.findByText('Use an address that starts with https://, so your messages stay private')
  ).toBeDefined()
})

test('pairs, lists chats, opens one, receives a message and replies', async ({ phone, site }) => {
  const contact = { name: 'Nora Ellis', phone: '+12025550199' }
  const { chat } = await site.addInboundMessage({ contact, body: 'Hello' })
  const { pairingCode } = await site.createPairingCode('agent')

  await submitPairingForm(phone, `${SITE_ORIGIN}/florist`, pairingCode)
  await phone.pressText('Nora Ellis')
  await phone.findByText('Hello', 'message-list')
  await site.addInboundMessage({ chatId: chat.id, body: 'Where is my order?' })
  await phone.findByText('Where is my order?', 'message-list')
  await phone.fillInput('Message', 'It arrives by noon')
  await phone.pressLabel('Send')
  await phone.findByLabel('Sent', 'message-list')

  const messages = await site.getMessages(chat.id)
  expect(messages.map(({ body }) => body)).toEqual(['Hello', 'Where is my order?', 'It arrives by noon'])
})
