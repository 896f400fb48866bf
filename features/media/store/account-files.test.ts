import { startServices } from '@/test/helpers/services'

import { getAccountDirectories } from '../utils/storage-paths'

async function startFiles() {
  const app = await startServices()
  const { fileStorage } = app.adapters.media
  const storeFile = (content, fileName = 'invoice.pdf') =>
    app
      .getSession()
      .files.storeTemporaryFile({ ...fileStorage.createTemporaryFile({ content }), fileName, mime: 'application/pdf' })

  /** Returns a record of the active account's site that is not cached on the device. */
  async function createSiteMedia(content) {
    const { files } = app.getSession()
    const media = await files.uploadFile(await storeFile(content))
    await files.clearDownloads()
    return media
  }

  return { ...app, files: app.getSession().files, fileStorage, storeFile, createSiteMedia }
}

it('deletes the picked files of storage format 1 at launch', async () => {
  const { fileStorage, getSession, restartServices } = await startFiles()
  const { uri } = fileStorage.createTemporaryFile({ content: 'photo' })
  const { cache } = getAccountDirectories(getSession().client.accountId)
  await fileStorage.moveTemporaryFile(uri, `${cache}/selected/1/photo.jpg`)

  await restartServices()

  expect(fileStorage.listPaths()).toEqual([])
})

describe('uploadFile', () => {
  it('sends the original name of a file whose name on disk differs', async () => {
    const { files, storeFile } = await startFiles()

    const media = await files.uploadFile(await storeFile('quote', 'عرض "A/B" 50%.pdf'))

    expect(media.fileName).toBe('عرض "A/B" 50%.pdf')
  })

  it('stores one copy when the first response is lost', async () => {
    const { files, site, storeFile } = await startFiles()
    const file = await storeFile('quote', 'repeated.pdf')
    await site.addFault({ pathSubstring: '/media', shouldDropResponse: true })
    await expect(files.uploadFile(file)).rejects.toMatchObject({ kind: 'unreachable' })

    const media = await files.uploadFile(file)

    const { items } = await site.requestAsAdmin('GET', '/media')
    expect(items.filter(({ fileName }) => fileName === 'repeated.pdf')).toMatchObject([{ id: media.id }])
  })

  it('keeps the uploaded file available offline', async () => {
    const { files, fileStorage, storeFile, adapters } = await startFiles()
    const media = await files.uploadFile(await storeFile('quote'))

    adapters.connectivity.setOnline(false)

    expect(fileStorage.readText(await files.getFileUri(media))).toBe('quote')
  })

  it.each([
    [413, 'too_large'],
    [307, 'redirected'],
    [200, 'invalid_response']
  ])('rejects an HTML response with status %d as %s', async (statusCode, kind) => {
    const { files, site, storeFile } = await startFiles()
    await site.addFault({ pathSubstring: '/media', statusCode, body: '<html></html>' })

    await expect(files.uploadFile(await storeFile('quote'))).rejects.toMatchObject({ kind })
  })

  it.each([
    ['host', '<h1>Request Entity Too Large</h1>'],
    ['plugin', { code: 'too_large' }]
  ])('attributes a 413 to the %s', async (source, body) => {
    const { files, site, storeFile } = await startFiles()
    await site.addFault({ pathSubstring: '/media', statusCode: 413, body })

    await expect(files.uploadFile(await storeFile('quote'))).rejects.toMatchObject({ kind: 'too_large', source })
  })

  it('refuses a file over the site’s limit without sending it', async () => {
    const { files, site, storeFile, getSession } = await startFiles()
    await site.setUploadLimit(4)
    await getSession().sync.synchronize()

    await expect(files.uploadFile(await storeFile('quote'))).rejects.toMatchObject({
      kind: 'too_large',
      statusCode: null
    })
  })

  it('keeps the account after a 401 that /me does not confirm', async () => {
    const { files, site, storeFile, getAccounts } = await startFiles()
    await site.addFault({ pathSubstring: '/media', statusCode: 401 })

    await expect(files.uploadFile(await storeFile('quote'))).rejects.toMatchObject({ kind: 'redirected' })
    expect(getAccounts()[0].status).toBe('connected')
  })
})

describe('a photo that the host refuses with 413', () => {
  async function startWithRefusedPhoto(requestCount = 1) {
    const app = await startFiles()
    const pickedFile = app.fileStorage.createTemporaryFile({ content: 'roses' })
    const photo = await app.files.storeTemporaryFile({ ...pickedFile, fileName: 'roses.png', mime: 'image/png' })
    await app.site.addFault({ pathSubstring: '/media', statusCode: 413, body: '<h1>Too Large</h1>', requestCount })
    return { ...app, photo }
  }

  it('is uploaded as a reduced JPEG', async () => {
    const { files, fileStorage, photo } = await startWithRefusedPhoto()

    const media = await files.uploadFile(photo)

    expect(media).toMatchObject({ fileName: 'roses.jpg', mime: 'image/jpeg', width: 1600 })
    expect(fileStorage.readText(await files.getFileUri(media))).toBe('JPEG of roses')
  })

  it('fails as too large if the reduced copy is refused too', async () => {
    const { files, photo } = await startWithRefusedPhoto(2)

    await expect(files.uploadFile(photo)).rejects.toMatchObject({ kind: 'too_large' })
  })

  it('leaves no reduced copy once it is deleted', async () => {
    const { files, fileStorage, photo } = await startWithRefusedPhoto()
    await files.uploadFile(photo)

    await files.deleteFile(photo)

    expect(fileStorage.listPaths()).toEqual([])
  })
})

describe('getFileUri', () => {
  it('keeps the files of two accounts apart when their media IDs collide', async () => {
    const app = await startFiles()
    await app.files.getFileUri({ ...(await app.createSiteMedia('florist')), id: '7' })
    await app.pairAccount(app.secondSite, 'admin')

    const uri = await app.getSession().files.getFileUri({ ...(await app.createSiteMedia('dental')), id: '7' })

    expect(app.fileStorage.readText(uri)).toBe('dental')
  })

  it.each(['text/html', 'text/plain'])('downloads the real file after a %s maintenance page', async (contentType) => {
    const { files, fileStorage, site, createSiteMedia } = await startFiles()
    const media = await createSiteMedia('invoice')
    await site.addFault({
      pathSubstring: '/content',
      body: 'Back in a minute',
      headers: { 'Content-Type': contentType }
    })
    await expect(files.getFileUri(media)).rejects.toMatchObject({ defect: { type: 'web_page' } })

    const uri = await files.getFileUri(media)

    expect(fileStorage.readText(uri)).toBe('invoice')
  })

  it('does not report a file as deleted after the host’s 404', async () => {
    const { files, site, createSiteMedia } = await startFiles()
    const media = await createSiteMedia('invoice')
    await site.addFault({ pathSubstring: '/content', statusCode: 404, body: '<h1>Not Found</h1>' })

    await expect(files.getFileUri(media)).rejects.toMatchObject({ kind: 'host_refused' })
  })

  it('does not request a URL outside the site', async () => {
    const { files, fileStorage, secondSite, createSiteMedia } = await startFiles()
    const media = { ...(await createSiteMedia('quote')), url: `${secondSite.siteUrl.replace('http', 'https')}/a.pdf` }
    const downloadFile = jest.spyOn(fileStorage, 'downloadFile')

    await expect(files.getFileUri(media)).rejects.toMatchObject({ kind: 'invalid_response' })

    expect(downloadFile).not.toHaveBeenCalled()
  })

  it('does not download a file URL', async () => {
    const { files, createSiteMedia } = await startFiles()
    const media = { ...(await createSiteMedia('quote')), url: 'file:///documents/quote.pdf' }

    await expect(files.getFileUri(media)).rejects.toMatchObject({ kind: 'invalid_response' })
  })

  it('stays in the account directory when the ID and the name contain path segments', async () => {
    const { files, createSiteMedia } = await startFiles()
    const media = { ...(await createSiteMedia('quote')), id: '../..', fileName: '../../../quote.pdf' }

    expect((await files.getFileUri(media)).split('/')).not.toContain('..')
  })
})

describe('deletion', () => {
  it('keeps only unsent files when the cache is cleared', async () => {
    const { files, fileStorage, storeFile } = await startFiles()
    const pickedFile = await storeFile('quote')
    const attachment = await files.importFile(pickedFile)
    await files.uploadFile(attachment)

    await files.clearDownloads()

    expect(fileStorage.listPaths()).toEqual([pickedFile.uri, attachment.uri])
  })

  it('leaves only the files of other accounts when an account is removed', async () => {
    const app = await startFiles()
    await app.files.uploadFile(await app.files.importFile(await app.storeFile('florist')))
    await app.pairAccount(app.secondSite, 'admin')
    const otherAccountFile = await app.storeFile('dental')

    await app.getServices().accountActions.removeAccount(app.getAccounts()[0].id)

    expect(app.fileStorage.listPaths()).toEqual([otherAccountFile.uri])
  })

  it('does not store a file whose conversion ends after the account is removed', async () => {
    const app = await startFiles()
    await app.getServices().accountActions.removeAccount(app.getAccounts()[0].id)
    const file = { ...app.fileStorage.createTemporaryFile(), fileName: 'roses.jpg', mime: 'image/jpeg' }

    await expect(app.files.storeTemporaryFile(file)).rejects.toMatchObject({ kind: 'cancelled' })

    expect(app.fileStorage.listPaths()).toEqual([])
  })
})
