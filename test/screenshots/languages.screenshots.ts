import { test } from './helpers/fixtures'

for (const locale of ['es-MX', 'pt-BR', 'ar-EG']) {
  test.describe(locale, () => {
    test.use({ locale })

    test('main screens', async ({ app, captureScreen }) => {
      await app.openApp()
      await captureScreen(`${locale}-welcome`)

      await app.signIn('Admin')
      await app.locateText('Maya Collins').waitFor()
      await captureScreen(`${locale}-chats`)

      await app.pressText('Maya Collins')
      await app.locateText('Sam Ortiz').waitFor()
      await captureScreen(`${locale}-chat`)

      await app.pressButton(app.getText('actions.back'))
      await app.openTab('More')
      await captureScreen(`${locale}-more`)

      await app.pressText(app.getText('settings:menu.Settings'))
      await captureScreen(`${locale}-settings`)
    })
  })
}
