import {
  chooseFiles,
  dragWaveform,
  getFixturePath,
  holdMicrophone,
  pressAttachmentAction
} from '../browser/helpers/media'
import { expect, test } from './helpers/fixtures'

const ATTACHMENT_PATHS = ['bouquet-coral.jpg', 'wedding-quote.pdf'].map(getFixturePath)

test('voice note draft @arabic', async ({ app, page, context, captureScreen }) => {
  await app.signIn()
  await app.pressText('José Álvarez')
  const slideFinger = await holdMicrophone(app, page)
  await captureScreen('recording-held')
  await slideFinger(0, -110)
  await page.mouse.up()
  await app.pressButton(app.getText('media:voice.stop'))
  await expect(app.locateButton(app.getText('media:audio.play'))).toBeVisible()
  await captureScreen('voice-note')
  await dragWaveform(page, 0.6)
  await captureScreen('voice-note-drag')
  await page.mouse.up()
  await context.setOffline(true)
  await app.pressButton(app.getText('media:voice.send'))
  await captureScreen('voice-note-queued')
  await app.pressButton(app.getText('media:transfer.cancel.upload'))
  await captureScreen('cancel-upload')
})

test('draft after the reply window @arabic', async ({ app, page, site, captureScreen }) => {
  await app.signIn()
  await app.pressText('Maya Collins')
  await chooseFiles(page, () => pressAttachmentAction(app, 'file'), ATTACHMENT_PATHS)
  await site.updateChat('chat-1', { lastInboundAt: new Date(0).toISOString() })
  await expect(app.locateText(app.getText('composer:draft.kept'))).toBeVisible()
  await captureScreen('kept')
  await app.pressButton(app.getText('common:actions.back'))
  await captureScreen('inbox-row')
})

test('reply and note of a lost chat', async ({ app, page, site, captureScreen }) => {
  await app.signIn('Agent')
  await app.pressText('José Álvarez')
  await page.getByPlaceholder('Message').fill('Yes, we can deliver on Saturday.')
  await app.pressButton('Attach')
  await app.pressButton('Note')
  await page.getByRole('textbox', { name: 'Private note' }).fill('Second late delivery this month.')
  await site.updateChat('chat-8', { assigneeId: 'manager' })
  await app.locateButton('Copy note').waitFor()
  await captureScreen('unsent-note')
})

test('drag on a waveform @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openChat('Priya Nair')
  await dragWaveform(page, 0.7)
  await captureScreen('waveform-drag')
})
