import notifee from '@notifee/react-native'

import { advanceClock, installFakeClock } from '@/test/helpers/fake-clock'

import { createConnectionService, NOTIFICATION_DEFERRAL_MS } from './connection-service'
import { CONNECTION_SERVICE_ID } from './notification-content'

jest.mock('@notifee/react-native', () => ({
  AndroidCategory: {},
  AndroidImportance: {},
  createChannel: async ({ id }) => id,
  displayNotification: jest.fn(),
  getDisplayedNotifications: jest.fn(),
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

describe('a second start', () => {
  async function startService({ displayed, elapsedMs = NOTIFICATION_DEFERRAL_MS }) {
    installFakeClock()
    const service = createConnectionService()
    await service.start(LABELS)
    advanceClock(elapsedMs)
    jest.clearAllMocks()
    notifee.getDisplayedNotifications.mockResolvedValue(displayed)
    return service
  }

  it.each([
    ['is displayed', { displayed: [{ id: CONNECTION_SERVICE_ID }] }],
    ['may still be deferred', { displayed: [], elapsedMs: 0 }]
  ])('does nothing while the notification %s', async (_name, options) => {
    const service = await startService(options)

    await service.start({ ...LABELS })

    expect(notifee.displayNotification).not.toHaveBeenCalled()
  })

  it('updates changed labels without a stop', async () => {
    const service = await startService({ displayed: [{ id: CONNECTION_SERVICE_ID }] })

    await service.start({ ...LABELS, title: 'Conectado' })

    expect(notifee.displayNotification.mock.calls).toMatchObject([[{ title: 'Conectado' }]])
    expect(notifee.stopForegroundService).not.toHaveBeenCalled()
  })

  it('stops the service first if its notification is gone', async () => {
    const service = await startService({ displayed: [] })

    await service.start(LABELS)

    const [stopOrder] = notifee.stopForegroundService.mock.invocationCallOrder
    const [startOrder] = notifee.displayNotification.mock.invocationCallOrder
    expect(stopOrder).toBeLessThan(startOrder)
  })
})
