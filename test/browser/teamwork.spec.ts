import { createAppDriver } from './helpers/app-driver'
import { expect, test as baseTest } from './helpers/fixtures'

const test = baseTest.extend({
  /** Sam Ortiz on a second phone, while `app` is signed in as the Admin, Nora Bennett. */
  agentApp: async ({ app, page, browser }, provide) => {
    await app.signIn()
    const context = await browser.newContext()
    const agentApp = createAppDriver(await context.newPage(), page.url(), app.getText)
    await agentApp.signIn('Agent')
    await provide(agentApp)
    await context.close()
  }
})

async function typeNote(app, page, text) {
  await app.pressButton('More options')
  await app.pressText(app.getText('conversation:menu.addNote'))
  await page.getByRole('textbox', { name: 'Private note' }).pressSequentially(text)
}

test('a mention marks the teammate’s row until they read it', async ({ app, agentApp, page, site }) => {
  await app.openChat('José Álvarez')
  await typeNote(app, page, '@sa')
  await app.pressButton(/^Sam Ortiz/)
  await app.pressButton(app.getText('composer:privateNote.add'))

  await agentApp.pressText('Nora mentioned you:')

  await expect(agentApp.locateText('@Sam Ortiz')).toBeVisible()
  await expect.poll(async () => (await site.getChat('chat-8')).mentionedUserIds).toEqual([])
})

test('the mention list omits teammates who cannot see the chat', async ({ app, page }) => {
  await app.signIn()
  await app.openChat('Maya Collins')

  await typeNote(app, page, '@')

  await expect(app.locateButton(/^Leah Kim/)).toBeVisible()
  await expect(app.locateButton(/^Jo Adeyemi/)).toBeHidden()
})

test('a new assignee is notified and sees who assigned the chat', async ({ app, agentApp }) => {
  await app.longPress(app.locateText('Maya Collins'))
  await app.pressButton('Assign')
  await app.pressText('Sam Ortiz')

  await agentApp.pressText('Nora Bennett assigned this chat to you')

  await expect(agentApp.locateText(/^Nora assigned this to you/)).toBeVisible()
})

test('Team shows a teammate who goes away', async ({ app, agentApp }) => {
  await app.openMoreItem('Team')
  await agentApp.pressText('Fern & Field Florist')

  await agentApp.locateText('Available').page().getByRole('switch', { name: 'Available' }).click()

  await expect(app.locateButton(/^Sam Ortiz Away/)).toBeVisible()
})

test('the assign sheet shows a teammate who went away while there was no socket', async ({ app, site }) => {
  await site.setSocketBlocked(true)
  await app.signIn('Manager')
  await app.longPress(app.locateText('Maya Collins'))
  await site.requestAsAdmin('PATCH', '/me', { isAway: true })

  await app.pressButton('Assign')

  await expect(app.locateText(/^Admin.*Away$/)).toBeVisible()
})

test('the assign sheet offers Retry if the team fails to load', async ({ app, site }) => {
  await site.addFault({ pathSubstring: '/team?', statusCode: 500, requestCount: 1000 })
  await app.signIn()
  await app.longPress(app.locateText('Maya Collins'))

  await app.pressButton('Assign')

  await expect(app.locateButton('Retry')).toBeVisible()
})

test('Team follows a new customer message', async ({ app, site }) => {
  await site.resetData({ chatCount: 0 })
  await app.signIn()
  await app.openMoreItem('Team')
  await app.locateButton(/^Unassigned 0 open/).waitFor()

  await site.addInboundMessage({ contact: { name: 'Maya Collins' }, body: 'Hello' })

  await expect(app.locateButton(/^Unassigned 1 open 1 waiting/)).toBeVisible({ timeout: 15_000 })
})

test('a row of Team reassigns all of that person’s chats', async ({ app }) => {
  await app.signIn('Manager')
  await app.openMoreItem('Team')
  await app.pressText('Nora Bennett')

  await app.pressButton('Assign 4 chats')
  await app.pressText('Jo Adeyemi')
  await app.locateButton('Undo').waitFor()
  await app.pressButton('Back')

  await expect(app.locateButton(/^Nora Bennett 0 open/)).toBeVisible()
  await expect(app.locateButton(/^Jo Adeyemi 5 open/)).toBeVisible()
})

test('Team says that chats which are not loaded are not reassigned', async ({ app, site }) => {
  await site.resetData({ chatCount: 600, seed: 1 })
  await app.signIn('Manager')
  await app.openMoreItem('Team')

  await app.pressButton(/^Unassigned \d+ open/)

  await expect(app.locateText('Older chats aren’t included yet.')).toBeVisible()
})

test.describe('a site with only the base contract', () => {
  test.beforeEach(async ({ app, site }) => {
    await site.limitToBaseContract()
    await app.signIn()
  })

  test('has no availability switch', async ({ app, page }) => {
    await app.pressText('Fern & Field Florist')
    await app.locateText(app.getText('accounts:list.add')).waitFor()

    await expect(page.getByRole('switch')).toHaveCount(0)
  })

  test('has no mention list', async ({ app, page }) => {
    await app.openChat('Maya Collins')

    await typeNote(app, page, '@')

    await expect(app.locateButton(/^Leah Kim/)).toBeHidden()
  })

  test('has no first-reply trigger', async ({ app }) => {
    await app.openMoreItem('Automations')
    await app.pressButton('New rule')

    await app.pressButton('When')

    await expect(app.locateText('A chat is closed')).toBeVisible()
    await expect(app.locateText('A teammate first replies')).toBeHidden()
  })

  test('gets no workload request from the assign sheet', async ({ app, site }) => {
    await app.longPress(app.locateText('Maya Collins'))
    await app.pressButton('Assign')
    await app.pressText('Sam Ortiz')
    await app.locateButton('Undo').waitFor()

    expect(await site.getUnknownRequests()).toEqual([])
  })
})
