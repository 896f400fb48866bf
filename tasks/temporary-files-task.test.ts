import { startServices } from '@/test/helpers/services'

async function startWithTemporaryFile() {
  const app = await startServices()
  const { fileStorage } = app.adapters.media
  const file = fileStorage.createTemporaryFile({ content: 'voice note' })
  const removeFirstAccount = () => app.getServices().accountActions.removeAccount(app.getAccounts()[0].id)
  return { app, fileStorage, file, removeFirstAccount }
}

it('keeps a recording in progress when another account is removed', async () => {
  const { app, fileStorage, file, removeFirstAccount } = await startWithTemporaryFile()
  await app.pairAccount(app.secondSite, 'admin')

  await removeFirstAccount()

  expect(fileStorage.readText(file.uri)).toBe('voice note')
})

it('deletes a temporary file when the last account is removed', async () => {
  const { fileStorage, removeFirstAccount } = await startWithTemporaryFile()

  await removeFirstAccount()

  expect(fileStorage.listPaths()).toEqual([])
})

it('deletes a temporary file at the next launch', async () => {
  const { app, fileStorage } = await startWithTemporaryFile()

  await app.restartServices()

  expect(fileStorage.listPaths()).toEqual([])
})
