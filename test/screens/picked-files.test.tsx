import { screen, waitFor } from '@testing-library/react-native'

import { getAccountDirectories } from '@/features/media/utils/storage-paths'

import { renderTemplatePicker } from '../helpers/chat-screen'
import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

async function openMoreItem(title) {
  const app = await renderApp({ siteData: { chatCount: 0 } })
  await openTab('More')
  await pressText(title)
  return app
}

function listPickedFiles({ adapters, getSession }) {
  const { unsent } = getAccountDirectories(getSession().client.accountId)
  return adapters.media.fileStorage.listPaths().filter((path) => path.includes(unsent))
}

async function pickDocument({ adapters }, fieldLabel, fileName) {
  adapters.media.filePicker.selectFiles([{ fileName, mime: 'application/pdf' }])
  await pressButton(fieldLabel)
  await pressText('Browse files')
  await screen.findAllByText(fileName)
}

async function discardForm() {
  await pressButton('Back')
  await pressButton('Discard')
}

it('deletes a replaced header document when the template form closes', async () => {
  const app = await renderTemplatePicker()
  await pressText('Quote ready')
  await pickDocument(app, 'Header document', 'draft.pdf')
  await pickDocument(app, 'Header document', 'final.pdf')

  await discardForm()

  await waitFor(() => expect(listPickedFiles(app)).toEqual([]))
})

it('deletes a picked file when the saved reply form closes', async () => {
  const app = await openMoreItem('Saved replies')
  await pressButton('Add saved reply')
  await pickDocument(app, 'Add files', 'menu.pdf')

  await discardForm()

  await waitFor(() => expect(listPickedFiles(app)).toEqual([]))
})

it('deletes an uploaded photo when the business profile closes', async () => {
  const app = await openMoreItem('Business profile')
  app.adapters.media.filePicker.selectFiles([{ fileName: 'storefront.jpg', mime: 'image/jpeg' }])
  await pressButton('Change photo')
  await pressText('Photo from gallery')
  await pressButton('Save')
  await screen.findByText('Profile saved')
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull())

  await pressButton('Back')

  await waitFor(() => expect(listPickedFiles(app)).toEqual([]))
})
