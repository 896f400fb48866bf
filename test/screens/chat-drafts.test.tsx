import { act, screen, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import { setAppState } from '../helpers/app-state'
import {
  CUSTOMER,
  expireWindow,
  KEPT_DRAFT_TEXT,
  openChat,
  renderChatScreen,
  startRecording,
  typeDraft
} from '../helpers/chat-screen'
import { pressButton } from '../helpers/render-app'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

const MENU_FILE = { fileName: 'menu.pdf', mime: 'application/pdf' }
const HEIC_FILE = { fileName: 'roses.heic', mime: 'image/heic' }

async function pickFile(app, file = MENU_FILE) {
  app.adapters.media.filePicker.selectFiles([file])
  await pressButton('Attach')
  await pressButton('File')
}

async function renderWithPickedFile(file = MENU_FILE) {
  const app = await renderChatScreen()
  await pickFile(app, file)
  await screen.findByLabelText(`Remove ${file.fileName}`)
  return app
}

describe('typed text', () => {
  it.each([
    ['the user leaves the chat', () => pressButton('Back')],
    ['the app moves to the background', () => void act(() => setAppState('background'))]
  ])('is stored at once when %s', async (_event, leave) => {
    const { values } = (await renderChatScreen()).adapters.keyValueStorage
    await typeDraft('It')
    await typeDraft('It left this morning')

    await leave()
    await act(() => new Promise(setImmediate))

    expect([...values.values()].join()).toContain('It left this morning')
  })

  it('is stored at once if it changes in the background', async () => {
    const { values } = (await renderChatScreen()).adapters.keyValueStorage
    await typeDraft('It left this mroning')
    act(() => setAppState('background'))

    await typeDraft('It left this morning')
    await act(() => new Promise(setImmediate))

    expect([...values.values()].join()).toContain('It left this morning')
  })

  it('is copied without the note, which is labelled, when the user loses the chat', async () => {
    const { site, chatId, getSession } = await renderChatScreen({ role: 'agent' })
    await typeDraft('Refund sent')
    act(() => getSession().outbox.drafts.updateDraft(chatId, 'note', { text: 'Second complaint' }))
    await site.updateChat(chatId, { assigneeId: 'manager' })

    await pressButton('Copy text')
    await pressButton('Copy note')

    expect(jest.mocked(setStringAsync).mock.calls).toEqual([['Refund sent'], ['Private note: Second complaint']])
  })
})

describe('a picked file', () => {
  it('marks the chat’s row as a draft after leaving', async () => {
    await renderWithPickedFile()

    await pressButton('Back')

    expect(await screen.findByText('Draft:')).toBeOnTheScreen()
    expect(screen.getByText('File')).toBeOnTheScreen()
  })

  it('returns after a restart', async () => {
    const { restartApp } = await renderWithPickedFile()

    await restartApp()
    await openChat(CUSTOMER.name)

    expect(screen.getByLabelText('Remove menu.pdf')).toBeOnTheScreen()
  })

  it('joins the draft if its conversion ends after the user has left', async () => {
    const app = await renderChatScreen()
    const { imageConverter, fileStorage } = app.adapters.media
    let finishConversion
    imageConverter.encodeJpeg = () => new Promise((resolve) => (finishConversion = resolve))
    await pickFile(app, HEIC_FILE)
    await waitFor(() => expect(finishConversion).toBeDefined())
    await pressButton('Dismiss')
    await pressButton('Back')

    finishConversion(fileStorage.createTemporaryFile())

    expect(await screen.findByText('Draft:')).toBeOnTheScreen()
  })

  it('is reported if it is refused after the user has left', async () => {
    const app = await renderChatScreen()
    let finishCodecCheck
    app.adapters.media.videoDecoder.isH264 = () => new Promise((resolve) => (finishCodecCheck = resolve))
    await pickFile(app, { fileName: 'tour.mp4', mime: 'video/mp4' })
    await waitFor(() => expect(finishCodecCheck).toBeDefined())
    await pressButton('Dismiss')
    await pressButton('Back')

    finishCodecCheck(false)

    expect(await screen.findByText('This file can’t be added')).toBeOnTheScreen()
  })

  it('leaves no original after its conversion', async () => {
    const app = await renderChatScreen()

    await pickFile(app, HEIC_FILE)

    await waitFor(() => expect(app.adapters.media.fileStorage.listPaths()).toEqual([expect.stringMatching(/jpg$/)]))
  })

  describe('whose conversion the end of the process interrupts', () => {
    async function renderDuringConversion() {
      const app = await renderChatScreen()
      const encodeJpeg = jest.spyOn(app.adapters.media.imageConverter, 'encodeJpeg')
      encodeJpeg.mockReturnValueOnce(new Promise(() => {}))
      app.adapters.media.filePicker.selectFiles([MENU_FILE])
      await pickFile(app, HEIC_FILE)
      await waitFor(() => expect(encodeJpeg).toHaveBeenCalled())
      return { ...app, encodeJpeg }
    }

    it('joins the draft at the next launch, with the rest of its selection', async () => {
      const { restartApp } = await renderDuringConversion()

      await restartApp()
      await openChat(CUSTOMER.name)

      expect(await screen.findByLabelText('Remove roses.jpg')).toBeOnTheScreen()
      expect(screen.getByLabelText('Remove menu.pdf')).toBeOnTheScreen()
    })

    it('is deleted if that happens again, so it cannot end every launch', async () => {
      const { restartApp, encodeJpeg, adapters } = await renderDuringConversion()
      encodeJpeg.mockReturnValueOnce(new Promise(() => {}))
      await restartApp()
      await waitFor(() => expect(encodeJpeg).toHaveBeenCalledTimes(2))

      await restartApp()

      expect(adapters.media.fileStorage.listPaths('documents/')).toEqual([])
    })
  })

  it('joins the draft if Android has destroyed the activity behind the gallery', async () => {
    const { adapters, restartApp } = await renderChatScreen()
    const pickFromGallery = jest.spyOn(adapters.media.filePicker, 'pickFromGallery')
    pickFromGallery.mockReturnValue(new Promise(() => {}))
    await pressButton('Attach')
    await pressButton('Photo')
    await waitFor(() => expect(pickFromGallery).toHaveBeenCalled())
    adapters.media.filePicker.undeliveredFiles.push(HEIC_FILE)

    await restartApp()
    await openChat(CUSTOMER.name)

    expect(await screen.findByLabelText('Remove roses.jpg')).toBeOnTheScreen()
  })

  it('stays through a cache reset', async () => {
    const { site, getSession } = await renderWithPickedFile()
    await site.sendControl('cursor-expirations')

    await getSession().sync.synchronize()

    expect(screen.getByLabelText('Remove menu.pdf')).toBeOnTheScreen()
  })

  it('stays when a voice note that was recorded during its preparation is sent', async () => {
    await pickFile(await renderChatScreen())
    startRecording()
    await screen.findByLabelText('Remove menu.pdf')

    await pressButton('Send voice note')

    await screen.findByLabelText('Sent')
    expect(screen.getByLabelText('Remove menu.pdf')).toBeOnTheScreen()
  })

  it('returns when the customer reopens an expired window', async () => {
    const app = await renderWithPickedFile()
    await expireWindow(app)
    await screen.findByText(KEPT_DRAFT_TEXT)

    await app.addMessage({ body: 'Any news?' })

    expect(await screen.findByLabelText('Remove menu.pdf')).toBeOnTheScreen()
  })

  it('can be deleted while the window is expired', async () => {
    const app = await renderWithPickedFile()
    await expireWindow(app)

    await pressButton('Delete draft')
    await pressButton('Delete')

    await waitFor(() => expect(app.adapters.media.fileStorage.listPaths()).toEqual([]))
  })
})
