import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { renderChatScreen, typeDraft } from '../helpers/chat-screen'
import { pressButton, pressText, renderApp } from '../helpers/render-app'

const createPhoto = (fileName, mime = 'image/jpeg') => ({ fileName, mime, content: fileName })

async function renderFixtureChat(contactName, options?) {
  const app = await renderApp(options)
  await pressText(contactName)
  return { ...app, media: app.adapters.media }
}

async function attachFiles(app, origin, files) {
  app.adapters.media.filePicker.selectFiles(files)
  await pressButton('Attach')
  fireEvent.press((await screen.findAllByText(origin)).at(-1))
}

async function sendAttachments() {
  await screen.findAllByLabelText(/^Remove /)
  await pressButton('Send')
}

function expectLastMessages(app, expected) {
  return waitFor(async () =>
    expect((await app.site.getMessages(app.chatId)).slice(-expected.length)).toMatchObject(expected)
  )
}

async function activateMicrophone() {
  fireEvent(await screen.findByLabelText('Record voice note'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' }
  })
}

describe('attachments', () => {
  it('sends a 200 KB WebP photo as PNG and a HEIC one as JPEG', async () => {
    const app = await renderChatScreen()
    const photos = [createPhoto('a.webp', 'image/webp'), createPhoto('b.heic', 'image/heic')]
    await attachFiles(
      app,
      'Photo',
      photos.map((photo) => ({ ...photo, sizeBytes: 200_000 }))
    )

    await sendAttachments()

    await expectLastMessages(app, [
      { type: 'image', media: { mime: 'image/png', fileName: 'a.png' } },
      { type: 'image', media: { mime: 'image/jpeg', fileName: 'b.jpg' } }
    ])
  })

  it('sends three photos in order with the caption once', async () => {
    const app = await renderChatScreen()
    await attachFiles(app, 'Photo', [createPhoto('1.jpg'), createPhoto('2.jpg'), createPhoto('3.jpg')])
    await typeDraft('Pick one')

    await sendAttachments()

    await expectLastMessages(app, [
      { body: 'Pick one', media: { fileName: '1.jpg' } },
      { body: null, media: { fileName: '2.jpg' } },
      { body: null, media: { fileName: '3.jpg' } }
    ])
  })

  it('sends a photo from the in-app camera', async () => {
    const app = await renderChatScreen()
    await pressButton('Attach')
    await pressButton('Camera')
    await pressButton('Take photo')

    await sendAttachments()

    await expectLastMessages(app, [{ type: 'image', media: { width: 1200, height: 1600 } }])
  })

  it('refuses a video over the limit and names its size and the limit', async () => {
    const app = await renderChatScreen()

    await attachFiles(app, 'Video', [{ fileName: 'tour.mp4', mime: 'video/mp4', sizeBytes: 16 * 1024 * 1024 + 1 }])

    expect(await screen.findByText('It’s 16.1 MB. The limit for videos is 16 MB.')).toBeOnTheScreen()
  })

  it('deletes every copy of a file whose upload is cancelled', async () => {
    const app = await renderChatScreen()
    await app.site.addFault({ method: 'POST', pathSubstring: '/media', delayMs: 60_000 })
    await attachFiles(app, 'File', [{ fileName: 'menu.pdf', mime: 'application/pdf' }])
    await sendAttachments()
    await waitFor(() => expect(screen.getByLabelText('Cancel upload')).toHaveAccessibilityValue({ text: '50%' }))

    await pressButton('Cancel upload')
    await pressButton('Delete')

    await waitFor(() => expect(app.adapters.media.fileStorage.listPaths().join()).not.toContain('menu.pdf'))
    await waitFor(() => expect(screen.queryByText('menu.pdf')).not.toBeOnTheScreen())
  })
})

describe('voice notes', () => {
  it('records and sends without the hold gesture', async () => {
    const app = await renderChatScreen()
    await activateMicrophone()

    await pressButton('Send voice note')

    await expectLastMessages(app, [{ type: 'audio', media: { mime: 'audio/mp4', durationMs: 3000 } }])
  })

  it('offers the settings when the microphone is denied', async () => {
    const app = await renderChatScreen()
    app.adapters.media.audioRecorder.isPermissionGranted = false

    await activateMicrophone()

    expect(await screen.findByText('Open settings')).toBeOnTheScreen()
  })

  it('explains the disabled microphone on a site that accepts only Ogg', async () => {
    const prepare = ({ site }) => site.sendControl('audio-types', { acceptedAudioTypes: ['audio/ogg'] })
    await renderChatScreen({ prepare })

    await pressButton('Record voice note')

    expect(await screen.findByText(/your site doesn’t accept AAC/)).toBeOnTheScreen()
  })

  it('shares a voice note that the phone cannot decode', async () => {
    const { media } = await renderFixtureChat('Priya Nair')
    await pressButton('Play voice note')
    await waitFor(() => expect(media.audioPlayer.clips).toHaveLength(1))
    act(() => media.audioPlayer.clips[0].listener.onError())

    await pressButton('Share')

    await waitFor(() => expect(media.fileExporter.exports).toMatchObject([{ action: 'share' }]))
  })
})

describe('viewing', () => {
  it('opens each customer’s own file when two files have the same name', async () => {
    const prepare = async ({ site }) => {
      await site.addInboundMessage({ chatId: 'chat-1', type: 'file', mediaId: 'invoice-2041' })
      await site.addInboundMessage({ chatId: 'chat-2', type: 'file', mediaId: 'invoice-2057' })
    }
    const { exports } = (await renderFixtureChat('Maya Collins', { prepare })).media.fileExporter
    await pressButton('Open invoice.pdf')
    await waitFor(() => expect(exports).toHaveLength(1))
    await pressButton('Back')
    await pressText('Daniel Rosen')

    await pressButton('Open invoice.pdf')

    await waitFor(() =>
      expect(exports).toMatchObject([
        { content: expect.stringContaining('2041') },
        { content: expect.stringContaining('2057') }
      ])
    )
  })

  it('marks a photo as deleted when the site no longer has its file', async () => {
    await renderFixtureChat('Maya Collins', {
      prepare: ({ site }) => site.addFault({ pathSubstring: '/content', statusCode: 404, requestCount: 5 })
    })

    expect(await screen.findByText('This photo was deleted')).toBeOnTheScreen()
  })

  it('saves a pending photo whose upload finishes while the viewer is open', async () => {
    const app = await renderChatScreen()
    const { fileExporter, fileStorage } = app.adapters.media
    act(() => app.adapters.connectivity.setOnline(false))
    await attachFiles(app, 'Photo', [createPhoto('roses.jpg')])
    await sendAttachments()
    await pressButton('Photo')
    act(() => app.adapters.connectivity.setOnline(true))
    await waitFor(() => expect(fileStorage.listPaths('documents/')).toEqual([]))

    await pressButton('Save')

    await waitFor(() => expect(fileExporter.exports).toMatchObject([{ action: 'save', content: 'roses.jpg' }]))
  })

  it('plays a pending video whose upload finishes while the viewer is open', async () => {
    const app = await renderChatScreen()
    const { fileStorage } = app.adapters.media
    const playerSpy = jest.spyOn(app.adapters.media, 'VideoPlayer')
    act(() => app.adapters.connectivity.setOnline(false))
    await attachFiles(app, 'File', [
      createPhoto('roses.jpg'),
      { fileName: 'tour.mp4', mime: 'video/mp4', content: 'tour' }
    ])
    await sendAttachments()
    await pressButton('Photo')
    act(() => app.adapters.connectivity.setOnline(true))
    await waitFor(() => expect(fileStorage.listPaths('documents/')).toEqual([]))

    await pressButton('Next')
    await pressButton('Play video')

    await waitFor(() => expect(playerSpy).toHaveBeenCalled())
    expect(fileStorage.readText(playerSpy.mock.lastCall[0].uri)).toBe('tour')
  })

  it('saves a photo from the viewer', async () => {
    const { media } = await renderFixtureChat('Maya Collins')
    await pressButton('Photo')

    await pressButton('Save')

    await waitFor(() => expect(media.fileExporter.exports).toMatchObject([{ action: 'save' }]))
  })
})
