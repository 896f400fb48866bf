import notifee from '@notifee/react-native'

import { createConnectionService } from './connection-service'

jest.mock('@notifee/react-native', () => ({
  AndroidCategory: {},
  AndroidImportance: {},
  createChannel: async ({ id }) => id,
  displayNotification: jest.fn(),
  stopForegroundService: jest.fn()
}))

const LABELS = { channel: 'Connection', title: 'Connected', body: 'Receiving messages' }

beforeEach(() => jest.clearAllMocks())

it('starts as a foreground service', async () => {
  await createConnectionService().start(LABELS)

  expect(notifee.displayNotification.mock.calls).toMatchObject([[{ android: { asForegroundService: true } }]])
})

it('stops a running service when disposed', async () => {
  const service = createConnectionService()
  await service.start(LABELS)

  await service.dispose()

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1)
})

it('abandons a start in progress when disposed', async () => {
  const service = createConnectionService()

  await Promise.all([service.start(LABELS), service.dispose()])

  expect(notifee.displayNotification).not.toHaveBeenCalled()
})

it('sends no stop action to a service that is not running', async () => {
  await createConnectionService().stop()

  expect(notifee.stopForegroundService).not.toHaveBeenCalled()
})
