import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

const PHOTO_LABEL = 'Photo: bouquet-lilac.jpg'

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

  expect(await screen.findByLabelText('File: Wedding quote.pdf')).toBeOnTheScreen()
  await waitFor(() => expect(screen.queryAllByLabelText(/^(Photo|Video|Audio):/).length).toBe(0))
})

it('lists a file whose upload succeeds on retry', async () => {
  const app = await openLibrary()
  await app.site.addFault({ method: 'POST', pathSubstring: '/media', statusCode: 500 })
  await uploadMenu(app)

  await pressButton('Retry uploading menu.pdf')

  expect(await screen.findByLabelText('File: menu.pdf')).toBeOnTheScreen()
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
