import { screen, waitFor } from '@testing-library/react-native'

import { pressButton, pressText, renderApp } from '../helpers/render-app'

const MEDIA_ID = 'invoice-2041'

/** The download stays at its start until `finishDownload` is called. */
async function renderDuringDownload() {
  const app = await renderApp({
    prepare: ({ site }) => site.addInboundMessage({ chatId: 'chat-1', type: 'file', mediaId: MEDIA_ID })
  })
  const { fileStorage, fileExporter } = app.adapters.media
  const { downloadFile } = fileStorage
  let signal
  let finishDownload
  fileStorage.downloadFile = async (request) => {
    if (request.path.endsWith('invoice.pdf')) {
      signal = request.signal
      await new Promise((resolve) => (finishDownload = resolve))
    }
    return downloadFile(request)
  }
  await pressText('Maya Collins')
  await pressButton('Open invoice.pdf')
  await waitFor(() => expect(finishDownload).toBeDefined())
  return { ...app, fileStorage, fileExporter, signal, finishDownload }
}

it('finishes after its chat is closed, without opening the file', async () => {
  const { fileStorage, fileExporter, finishDownload, getSession } = await renderDuringDownload()
  await pressButton('Back')

  finishDownload()

  await waitFor(() => expect(fileStorage.listPaths().join()).toContain('invoice.pdf'))
  await waitFor(() => expect(getSession().client.queryClient.isMutating()).toBe(0))
  expect(fileExporter.exports).toEqual([])
})

it('can be cancelled after its chat is opened again', async () => {
  const { signal, finishDownload } = await renderDuringDownload()
  await pressButton('Back')
  await pressText('Maya Collins')

  await pressButton('Cancel download')
  finishDownload()

  expect(signal.aborted).toBe(true)
  await waitFor(() => expect(screen.queryByLabelText('Cancel download')).not.toBeOnTheScreen())
})

it.each([
  ['the file is deleted from the phone', (files) => files.deleteDownload({ id: MEDIA_ID }), true],
  ["its chat's files are deleted", (files) => files.deleteChatDownloads('chat-1'), true],
  ["another chat's files are deleted", (files) => files.deleteChatDownloads('chat-2'), false]
])('when %s, ends only if its own file is affected', async (_event, deleteFiles, isAbortExpected) => {
  const { signal, getSession } = await renderDuringDownload()
  await pressButton('Back')

  await deleteFiles(getSession().files)

  expect(signal.aborted).toBe(isAbortExpected)
})
