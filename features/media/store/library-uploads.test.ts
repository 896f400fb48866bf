import { startServices } from '@/test/helpers/services'
import { waitUntil } from '@/test/helpers/wait-until'

function waitForUploads(app, expectedUploads) {
  return waitUntil(() =>
    expect(app.getSession().libraryUploads.store.getState().uploads).toMatchObject(expectedUploads)
  )
}

async function resumeAfterRestart(app) {
  await app.restartServices()
  app.getSession().libraryUploads.resumeUploads()
  expect(app.getSession().libraryUploads.store.getState().uploads).toHaveLength(1)
}

it.each([
  ['Retry', (app, file) => app.getSession().libraryUploads.startUpload(file)],
  ['a restart', resumeAfterRestart]
])('stores one copy when %s repeats an upload whose response was lost', async (_title, repeatUpload) => {
  const app = await startServices()
  const { files, libraryUploads } = app.getSession()
  const pickedFile = app.adapters.media.fileStorage.createTemporaryFile()
  const file = await files.storeTemporaryFile({ ...pickedFile, fileName: 'menu.pdf', mime: 'application/pdf' })
  await app.site.addFault({ method: 'POST', pathSubstring: '/media', shouldDropResponse: true })
  libraryUploads.startUpload(file)
  await waitForUploads(app, [{ hasFailed: true }])

  await repeatUpload(app, file)
  await waitForUploads(app, [])

  const { items } = await app.site.requestAsAdmin('GET', '/media')
  expect(items.filter(({ fileName }) => fileName === 'menu.pdf')).toHaveLength(1)
})
