import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

const PHOTO_LABEL = 'Photo: bouquet-lilac.jpg'
const PROFILE_PHOTO_LABEL = 'Photo: florist-logo.png'

async function openLibrary(options?) {
  const app = await renderApp(options)
  await openTab('More')
  await pressText('Media library')
  await screen.findByLabelText(PHOTO_LABEL)
  return app
}

async function uploadMenu(app) {
  app.adapters.media.filePicker.selectFiles([{ fileName: 'menu.pdf', mime: 'application/pdf' }])
  await pressButton('Upload')
  await pressText('Browse files')
}

it('lists only documents under Files', async () => {
  await openLibrary()

  await pressButton('Files')

  expect(await screen.findByLabelText(/^File: Price list.pdf/)).toBeOnTheScreen()
  await waitFor(() => expect(screen.queryAllByLabelText(/^(Photo|Video|Audio):/).length).toBe(0))
})

it('lists a file whose upload succeeds on retry', async () => {
  const app = await openLibrary()
  await app.site.addFault({ method: 'POST', pathSubstring: '/media', statusCode: 500 })
  await uploadMenu(app)

  await pressButton('Retry uploading menu.pdf')

  expect(await screen.findByLabelText(/^File: menu.pdf/)).toBeOnTheScreen()
})

it('finishes an upload that a restart has interrupted', async () => {
  const app = await openLibrary()
  const uploadFile = jest.spyOn(app.adapters.media.fileStorage, 'uploadFile')
  uploadFile.mockReturnValueOnce(new Promise(() => {}))
  await uploadMenu(app)
  await waitFor(() => expect(uploadFile).toHaveBeenCalled())

  await app.restartApp()
  await openTab('More')
  await pressText('Media library')

  expect(await screen.findByLabelText(/^File: menu.pdf/)).toBeOnTheScreen()
})

it('does not resume an upload that the user has removed', async () => {
  const app = await openLibrary()
  await app.site.addFault({ method: 'POST', pathSubstring: '/media', statusCode: 500 })
  await uploadMenu(app)
  await pressButton('Remove menu.pdf')

  await app.restartApp()

  expect(app.getSession().libraryUploads.store.getState().uploads).toEqual([])
})

it('deletes an item after a confirmation that names it', async () => {
  await openLibrary()
  fireEvent(screen.getByLabelText(PHOTO_LABEL), 'longPress')
  await pressButton('Delete')
  await screen.findByText('Delete “bouquet-lilac.jpg”?')

  await pressButton('Delete')

  await screen.findByText('1 item deleted')
  await waitFor(() => expect(screen.queryByLabelText(PHOTO_LABEL)).not.toBeOnTheScreen())
})

it('offers an Agent no selection to delete', async () => {
  await openLibrary({ role: 'agent' })

  fireEvent(screen.getByLabelText(PHOTO_LABEL), 'longPress')

  expect(screen.queryByLabelText(/^(Delete|Select items)$/)).toBeNull()
})

it("opens on the team's own files", async () => {
  await openLibrary()

  expect(screen.queryByLabelText(/invoice.pdf/)).toBeNull()
})

it("shows a chat's file in its chat", async () => {
  await openLibrary()
  await pressText('From chats')
  fireEvent.press(await screen.findByLabelText(/^File: Wedding quote.pdf, Priya Nair/))

  await pressText('Show in chat')

  expect(await screen.findByText('Here’s your quote, Priya.')).toBeOnTheScreen()
})

it("shows a chat's photo in its chat", async () => {
  await openLibrary()
  await pressText('From chats')
  await pressButton('Photo: flower-sticker.png')

  await pressButton('Show in chat')

  expect(await screen.findByText('Ready to go!')).toBeOnTheScreen()
})

it('removes the files of a chat that an Agent loses', async () => {
  const app = await openLibrary({ role: 'agent' })
  await pressText('From chats')
  await screen.findByLabelText(/^File: invoice.pdf, Ben Hartley/)

  await app.site.updateChat('chat-10', { assigneeId: 'manager' })

  expect(await screen.findByText('No media yet')).toBeOnTheScreen()
})

it("offers only the team's own files in the composer's picker", async () => {
  await renderApp()
  await pressText('Maya Collins')
  await pressButton('Attach')

  await pressText('Library')

  expect(await screen.findByLabelText(/^File: Price list.pdf/)).toBeOnTheScreen()
  expect(screen.queryByLabelText(/invoice.pdf/)).toBeNull()
})

it('lists all files together for a site with only the base contract', async () => {
  const app = await openLibrary({ prepare: ({ site }) => site.limitToBaseContract() })

  expect(screen.getByLabelText('File: Wedding quote.pdf')).toBeOnTheScreen()
  expect(screen.queryByText('From chats')).toBeNull()
  expect(await app.site.getUnknownRequests()).toEqual([])
})

it.each(['Files', 'From chats'])('deselects a photo that %s hides', async (filterLabel) => {
  await openLibrary()
  fireEvent(screen.getByLabelText(PHOTO_LABEL), 'longPress')
  await screen.findByText('1 selected')

  await pressText(filterLabel)

  expect(screen.getByLabelText('Delete')).toBeDisabled()
})

it('tells a Manager why the profile photo cannot be deleted', async () => {
  await openLibrary({ role: 'manager' })

  fireEvent(await screen.findByLabelText(PROFILE_PHOTO_LABEL), 'longPress')

  expect(await screen.findByText(/Only an Admin can delete it/)).toBeOnTheScreen()
  expect(screen.queryByText('1 selected')).toBeNull()
})

it('warns an Admin who deletes the profile photo', async () => {
  await openLibrary()
  fireEvent(await screen.findByLabelText(PROFILE_PHOTO_LABEL), 'longPress')

  await pressButton('Delete')

  expect(await screen.findByText(/The profile will have no photo/)).toBeOnTheScreen()
})
