import { deleteMedia } from '@/features/media/api/media.api'
import { fetchSavedReplies } from '@/features/saved-replies/api/saved-replies.api'
import { createSavedReplySaver } from '@/features/saved-replies/api/saved-reply-saver'
import { hasDeletedFile } from '@/features/saved-replies/schemas/saved-reply.schema'

import { startServices } from '../helpers/services'

async function startWithPickedFile() {
  const { site, adapters, getSession } = await startServices()
  const { client, files } = getSession()
  const temporaryFile = adapters.media.fileStorage.createTemporaryFile({})
  const file = await files.storeTemporaryFile({ ...temporaryFile, mime: 'application/pdf', fileName: 'Menu.pdf' })
  const values = { shortcut: 'menu', text: 'Our menu', files: [file] }
  return { site, client, files, values, saveReply: createSavedReplySaver(client, files) }
}

async function fetchPriceReply(client) {
  return (await fetchSavedReplies(client)).find(({ shortcut }) => shortcut === 'prices')
}

it('uploads a picked file once when the save is retried', async () => {
  const { site, files, values, saveReply } = await startWithPickedFile()
  const uploadFile = jest.spyOn(files, 'uploadFile')
  await site.addFault({ method: 'POST', pathSubstring: '/saved-replies', statusCode: 500 })
  await expect(saveReply({ values })).rejects.toMatchObject({ kind: 'server' })

  const reply = await saveReply({ values })

  expect(reply.media).toMatchObject([{ fileName: 'Menu.pdf' }])
  expect(uploadFile).toHaveBeenCalledTimes(1)
})

it('stores a picked file once when the response to its upload is lost', async () => {
  const { site, values, saveReply } = await startWithPickedFile()
  await site.addFault({ method: 'POST', pathSubstring: '/media', shouldDropResponse: true })
  await expect(saveReply({ values })).rejects.toMatchObject({ kind: 'unreachable' })

  const reply = await saveReply({ values })

  const { items } = await site.requestAsAdmin('GET', '/media')
  expect(items.filter(({ fileName }) => fileName === 'Menu.pdf')).toMatchObject([{ id: reply.media[0].id }])
})

it('keeps a teammate’s files when only the text is edited', async () => {
  const { client, values, saveReply } = await startWithPickedFile()
  const original = await fetchPriceReply(client)
  await saveReply({ original, values })

  const reply = await saveReply({ original, values: { shortcut: 'prices', text: 'New text', files: original.media } })

  expect(reply).toMatchObject({ text: 'New text', media: [{ fileName: 'Menu.pdf' }] })
})

it('reports a file that was deleted from the library', async () => {
  const { client } = await startWithPickedFile()

  await deleteMedia(client, 'price-list')

  expect(hasDeletedFile(await fetchPriceReply(client))).toBe(true)
})

it('refuses a chat’s file, which would otherwise reach every role', async () => {
  const { values, saveReply } = await startWithPickedFile()

  const result = saveReply({ values: { ...values, files: [{ id: 'wedding-quote' }] } })

  await expect(result).rejects.toMatchObject({ kind: 'rejected' })
})
