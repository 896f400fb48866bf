import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setAppState } from '../helpers/app-state'
import {
  CUSTOMER,
  expireWindow,
  KEPT_DRAFT_TEXT,
  openChat,
  renderChatScreen,
  startRecording
} from '../helpers/chat-screen'
import { pressButton } from '../helpers/render-app'

async function renderWithVoiceNote() {
  const app = await renderChatScreen()
  startRecording()
  await pressButton('Stop recording')
  await screen.findByLabelText('Play voice note')
  return app
}

describe('a voice note in the draft', () => {
  it('plays before it is sent', async () => {
    const { audioPlayer } = (await renderWithVoiceNote()).adapters.media

    await pressButton('Play voice note')

    await waitFor(() => expect(audioPlayer.clips).toMatchObject([{ isPlaying: true }]))
  })

  it('can be sent after a restart', async () => {
    const { restartApp, site, chatId } = await renderWithVoiceNote()
    await restartApp()
    await openChat(CUSTOMER.name)

    await pressButton('Send voice note')

    await screen.findByLabelText('Sent')
    expect((await site.getMessages(chatId)).at(-1)).toMatchObject({ type: 'audio' })
  })

  it('is saved when the user leaves the chat while recording', async () => {
    await renderChatScreen()
    startRecording()

    await pressButton('Back')

    expect(await screen.findByText('Voice note')).toBeOnTheScreen()
  })

  describe('when the iOS app switcher opens while recording', () => {
    async function renderWhileRecording() {
      const app = await renderChatScreen()
      startRecording()
      await screen.findByText('0:03')
      return app
    }

    it('is saved', async () => {
      await renderWhileRecording()

      act(() => setAppState('inactive'))

      expect(await screen.findByLabelText('Play voice note')).toBeOnTheScreen()
    })

    it('keeps the app running until it is saved', async () => {
      const { backgroundTasks } = (await renderWhileRecording()).adapters

      act(() => setAppState('inactive'))

      expect(backgroundTasks.isSuspensionDelayed()).toBe(true)
      await waitFor(() => expect(backgroundTasks.isSuspensionDelayed()).toBe(false))
    })
  })

  it('is saved when the reply window expires while recording', async () => {
    const app = await renderChatScreen()
    startRecording()

    await expireWindow(app)

    expect(await screen.findByText(KEPT_DRAFT_TEXT)).toBeOnTheScreen()
  })
})

describe('a queued voice note', () => {
  async function renderWithQueuedVoiceNote() {
    const { adapters } = await renderWithVoiceNote()
    act(() => adapters.connectivity.setOnline(false))
    await pressButton('Send voice note')
    await screen.findByLabelText('Cancel upload')
    return adapters
  }

  it('plays', async () => {
    const { media } = await renderWithQueuedVoiceNote()

    await pressButton('Play voice note')

    await waitFor(() => expect(media.audioPlayer.clips).toMatchObject([{ isPlaying: true }]))
  })

  it('can still be paused after its upload finishes', async () => {
    const { connectivity } = await renderWithQueuedVoiceNote()
    await pressButton('Play voice note')
    await screen.findByLabelText('Pause voice note')

    act(() => connectivity.setOnline(true))

    await screen.findByLabelText('Sent')
    expect(screen.getByLabelText('Pause voice note')).toBeOnTheScreen()
  })

  it('asks before its cancel button deletes it', async () => {
    await renderWithQueuedVoiceNote()

    await pressButton('Cancel upload')
    await pressButton('Keep')

    expect(await screen.findByLabelText('Play voice note')).toBeOnTheScreen()
  })

  it('asks before “Cancel sending” deletes it', async () => {
    await renderWithQueuedVoiceNote()
    fireEvent(screen.getByLabelText('Play voice note'), 'longPress')

    await pressButton('Cancel sending')

    expect(await screen.findByText('Delete this unsent file?')).toBeOnTheScreen()
  })
})
