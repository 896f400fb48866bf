import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { getAccountDirectories } from '@/features/media/utils/storage-paths'

import { CANNED_TEXT } from '../fakes/local-ai'
import { CUSTOMER, openChat, renderChatScreen, renderTemplatePicker, typeDraft } from '../helpers/chat-screen'
import { pressButton, pressText, typeInField } from '../helpers/render-app'

async function sendQuoteTemplate() {
  const app = await renderTemplatePicker()
  app.adapters.media.filePicker.selectFiles([{ fileName: 'quote.pdf', mime: 'application/pdf' }])
  await pressText('Quote ready')
  await pressButton('Header document')
  await pressText('Browse files')
  await screen.findByText('Change')
  await typeInField(/^Field 1/, 'Maya')
  await pressButton('Send')
  await screen.findByLabelText('Sent')
  return app
}

describe('templates', () => {
  it('does not list a template that awaits approval', async () => {
    await renderTemplatePicker()

    await typeInField('Search templates', 'holiday')

    expect(await screen.findByText('No results')).toBeOnTheScreen()
  })

  it('sends a template without variables once, also on a double tap', async () => {
    const { site, chatId, getSession } = await renderTemplatePicker()
    await pressText('Check in')
    const sendButton = await screen.findByRole('button', { name: 'Send', disabled: false })

    fireEvent.press(sendButton)
    fireEvent.press(sendButton)
    await screen.findAllByLabelText('Sent')

    await waitFor(() => expect(getSession().outbox.entries.getState().size).toBe(0))
    expect((await site.getMessages(chatId)).map((message) => message.type)).toEqual(['text', 'template'])
  })

  it('names a pasted line break in the field error', async () => {
    await renderTemplatePicker()
    await pressText('Delivery update')

    await typeInField(/^Field 2/, 'at 12 Mill Lane\nSpringfield')

    expect(await screen.findByText(/can’t contain line breaks/)).toBeOnTheScreen()
  })

  it('names the correction beside Send while another field is still empty', async () => {
    await renderTemplatePicker()
    await pressText('Delivery update')

    await typeInField(/^Field 2/, 'at 12 Mill Lane\nSpringfield')

    expect(await screen.findByText('Remove the line break')).toBeOnTheScreen()
  })

  it('uploads a header document from the phone', async () => {
    const { site, chatId } = await sendQuoteTemplate()

    expect((await site.getMessages(chatId)).at(-1)).toMatchObject({
      type: 'template',
      media: { fileName: 'quote.pdf' }
    })
  })

  it('deletes the picked copy of a header document after sending', async () => {
    const { adapters, getSession } = await sendQuoteTemplate()
    const pickedDirectory = getAccountDirectories(getSession().client.accountId).unsent

    await waitFor(() => expect(adapters.media.fileStorage.listPaths().join()).not.toContain(pickedDirectory))
  })

  it('fills only the empty fields from the chat', async () => {
    await renderTemplatePicker({ prepare: ({ adapters }) => adapters.localAI.downloadModel() })
    await pressText('Delivery update')
    await typeInField(/^Field 1/, 'Maya')

    await pressButton('Fill from chat')

    expect(await screen.findByText(new RegExp(`Hi Maya, .* arrive ${CANNED_TEXT.fieldValue}`))).toBeOnTheScreen()
  })
})

describe('saved replies', () => {
  it('inserts a stored reply with the contact’s name after an offline restart', async () => {
    const { adapters, restartApp } = await renderChatScreen()
    await typeDraft('/')
    await screen.findByText('/thanks')
    adapters.connectivity.setOnline(false)
    await restartApp()
    await openChat(CUSTOMER.name)

    await typeDraft('/tha')
    await pressText('/thanks')

    expect(await screen.findByDisplayValue(/^Thank.*Maya/)).toBeOnTheScreen()
  })
})
