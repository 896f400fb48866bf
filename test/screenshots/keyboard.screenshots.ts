import { expect, test } from './helpers/fixtures'

/** The preview has no keyboard, so the window shrinks to what a 260 dp keyboard leaves of a 320 × 568 phone. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 308 }

test.use({ safeAreaInsets: { top: 20, bottom: 0 } })

test('last message above the keyboard', async ({ app, page, context, captureScreen }) => {
  const lastMessage = page.getByTestId('message-list').getByText(/Add it to order/)
  await app.signIn()
  await app.openChat('Maya Collins')
  await app.locateText('4512').waitFor()
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD)
  await captureScreen('suggestions')

  await page.getByRole('textbox').last().fill('Lovely, adding it now. It will be ready on Friday from nine.')
  await captureScreen('draft')

  await app.longPress(lastMessage)
  await app.pressButton('Reply')
  await page.getByRole('textbox').last().fill('Lovely!')
  await context.setOffline(true)
  await captureScreen('quote-offline')
  await expect(lastMessage).toBeInViewport({ ratio: 1 })

  await context.setOffline(false)
  await app.pressButton('Send')
  await captureScreen('answered')
})

test('lists and cards above the keyboard', async ({ app, page, captureScreen }) => {
  const field = page.getByRole('textbox').last()
  async function captureWithField(name: string) {
    await captureScreen(name)
    await expect(field).toBeInViewport({ ratio: 1 })
  }
  await app.signIn()
  await app.openChat('Maya Collins')
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD)

  await app.pressText('Would you like a card with it?')
  await captureWithField('suggestion-card')

  await field.fill('/')
  await captureWithField('saved-replies')

  await app.pressButton('More options')
  await app.pressText(app.getText('conversation:menu.addNote'))
  await field.pressSequentially('@')
  await captureWithField('mentions')
})
