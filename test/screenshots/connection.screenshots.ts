import { FIREWALL_FAULT, MEMBERS_ONLY_FAULT } from '../helpers/host-faults'
import { test } from './helpers/fixtures'

test('Connection @tablet @arabic', async ({ app, site, context, captureScreen }) => {
  await app.signIn('Admin')
  await app.openMoreItem(app.getText('settings:menu.Settings'))
  await captureScreen('settings')

  await app.pressText(app.getText('connection:status.answering'))
  await captureScreen('working')

  await site.addFault(FIREWALL_FAULT)
  await site.setSocketBlocked(true)
  await app.locateText(app.getText('connection:status.failing')).waitFor()
  await captureScreen('firewall')

  await context.setOffline(true)
  await captureScreen('offline')
})

test('dropped chats on a host without sockets', async ({ app, site, captureScreen }) => {
  await site.setSocketBlocked(true)
  await site.updateChat('chat-1', { followUpAt: '2027-01-09 10:30:00' })
  await app.signIn('Admin')
  await app.locateText(/can’t be shown/).waitFor()
  await captureScreen('dropped-banner')

  await app.pressText(/can’t be shown/)
  await captureScreen('dropped-details')
})

test('a paused account @tablet @arabic', async ({ app, site, captureScreen }) => {
  await app.signIn('Admin')
  await app.openMoreItem(app.getText('settings:menu.Settings'))
  await site.addFault(MEMBERS_ONLY_FAULT)
  await site.closeSockets()
  await app.locateText(app.getText('accounts:paused.keptTitle')).waitFor()
  await captureScreen('paused')

  await app.pressButton(app.getText('accounts:paused.details'))
  await captureScreen('paused-details')
})

test('a host that removes Authorization', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/me', statusCode: 401 })
  await app.openApp()
  await app.pressButton('Scan code')
  await app.pressText('Admin')
  await app.locateText(/removes the Authorization header/).waitFor()
  await captureScreen('authorization-removed')
})
