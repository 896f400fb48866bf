import { expect, test } from './helpers/fixtures'

for (const login of ['Admin', 'Support'] as const) {
  test(`the last row of the attachment panel holds more than one button for ${login}`, async ({ app }) => {
    await app.signIn(login)
    await app.pressText(app.getText('queue:answerNext'))

    await app.pressButton('Attach')

    const lastButton = app.locateButton(app.getText('composer:savedReply'))
    const [previousTop, lastTop] = await lastButton.evaluate((button) =>
      [button.previousElementSibling, button].map((element) => element?.getBoundingClientRect().top)
    )
    expect(lastTop).toBe(previousTop)
  })
}
