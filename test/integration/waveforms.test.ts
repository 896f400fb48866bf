import { waitUntil } from '../helpers/wait-until'
import { CHAT_ID, startWithOpenChat } from './helpers'

describe('the waveform of a voice note', () => {
  async function sendVoiceNote(options?) {
    const { app, site, chat, media } = await startWithOpenChat(options)
    const { files, outbox } = app.getSession()
    const recording = media.fileStorage.createTemporaryFile({
      mime: 'audio/mp4',
      fileName: 'voice.m4a',
      waveform: [5, 80]
    })
    await outbox.enqueueMessages(CHAT_ID, [
      { content: { type: 'audio' }, attachment: await files.storeTemporaryFile(recording) }
    ])
    await waitUntil(() => expect(chat.getBubbles().at(-1)).toMatchObject({ type: 'audio', outboxEntryId: null }))
    return { site, bubble: chat.getBubbles().at(-1) }
  }

  it('is stored by the site with its file', async () => {
    expect((await sendVoiceNote()).bubble.media.waveform).toEqual([5, 80])
  })

  it('is not sent to a site without the capability', async () => {
    const { site } = await sendVoiceNote({ prepare: (context) => context.site.limitToBaseContract() })

    expect(await site.getUnknownRequests()).toEqual([])
  })
})
