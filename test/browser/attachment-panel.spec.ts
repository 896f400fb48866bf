import { expect, test } from './helpers/fixtures'

for (const login of ['Admin', 'Support'] as const) {
  test(`the last row of the attachment panel holds more than one button for ${login}`, async ({ app }) => {
    await app.signIn(login)
    await app.pressText(app.getText('queue:answerNext'))

    await app.pressButton('Attach')

    const lastButton = app.locateButton(app.getText('composer:savedReply'))
    const lastButtonBox = await lastButton.boundingBox()
    const previousButtonBox = await lastButton.locator('xpath=preceding-sibling::*[1]').boundingBox()
    expect(lastButtonBox.y).toBe(previousButtonBox.y)
  })
}
