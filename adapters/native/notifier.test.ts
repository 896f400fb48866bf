import { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native'
import { waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

import { createNativeNotifier } from './notifier'

// notifee's JavaScript, including its validators, runs unchanged; only its native module is replaced.
jest.mock('@notifee/react-native', () => {
  const constants = { ANDROID_API_LEVEL: 35, addListener() {}, removeListeners() {} }
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = constants
  return jest.requireActual('@notifee/react-native')
})

const LABELS = { reply: 'Reply', replyPlaceholder: 'Message', send: 'Send', markDone: 'Done', reminderChannel: 'All' }
const REFERENCE = { threadId: 'thread', kind: 'message', accountId: 'a', chatId: 'c', sourceId: 's', timestampMs: 1000 }

function createNotification(fields) {
  return { ...REFERENCE, accountLabel: 'Shop', title: 'Maya', body: 'Hello', isSilent: false, ...fields }
}

async function createNotifier({ alarm = AndroidNotificationSetting.ENABLED } = {}) {
  const displayedById = new Map()
  const nativeModule = Object.assign(NativeModules.NotifeeApiModule, {
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    setNotificationCategories: async () => {},
    getChannels: async () => [],
    getNotificationSettings: async () => ({ authorizationStatus: 1, android: { alarm } }),
    displayNotification: async (notification) => displayedById.set(notification.id, notification),
    getDisplayedNotifications: async () => [...displayedById].map(([id, notification]) => ({ id, notification })),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => displayedById.delete(id)),
    cancelDisplayedNotificationsWithIds: async (ids) => ids.forEach((id) => displayedById.delete(id))
  })
  const notifier = createNativeNotifier()
  await notifier.setLabels(LABELS)
  return { notifier, nativeModule, getNativeNotifications: () => [...displayedById.values()] }
}

describe('display', () => {
  it.each([
    { kind: 'message', chatId: 'c', isSilent: false },
    { kind: 'message', chatId: 'c', isSilent: true },
    { kind: 'reminder', chatId: 'c', isSilent: false },
    { kind: 'notice', chatId: null, isSilent: false }
  ])('returns the reference of a displayed $kind (isSilent: $isSilent)', async ({ kind, chatId, isSilent }) => {
    const { notifier } = await createNotifier()

    await notifier.display(createNotification({ kind, chatId, isSilent }))

    expect(await notifier.getDisplayed()).toEqual([{ ...REFERENCE, kind, chatId }])
  })

  it('escapes text on Android, where notifee parses it as HTML', async () => {
    const { notifier, getNativeNotifications } = await createNotifier()

    await notifier.display(createNotification({ body: 'a <b>\nc & d' }))

    expect(getNativeNotifications()[0].body).toBe(
      Platform.select({ android: 'a &lt;b&gt;<br>c &amp; d', ios: 'a <b>\nc & d' })
    )
  })

  it('groups the messages of one thread', async () => {
    const { notifier, getNativeNotifications } = await createNotifier()

    await notifier.display(createNotification({ sourceId: '1', body: 'one' }))
    await notifier.display(createNotification({ sourceId: '2', body: 'two' }))

    expect(getNativeNotifications()).toMatchObject(
      Platform.select({
        android: [{ android: { channelId: 'a', style: { messages: [{ text: 'one' }, { text: 'two' }] } } }],
        ios: ['one', 'two'].map((body) => ({ body, ios: { threadId: 'thread' } }))
      })
    )
  })

  it('handles a reply without opening the app', async () => {
    const { notifier, getNativeNotifications } = await createNotifier()

    await notifier.display(createNotification())

    expect(getNativeNotifications()[0].android?.actions[0].pressAction.launchActivity).toBeUndefined()
  })

  it('dismisses only matching notifications', async () => {
    const { notifier } = await createNotifier()
    await notifier.display(createNotification({ threadId: 'first' }))
    await notifier.display(createNotification({ threadId: 'second' }))

    await notifier.dismiss(({ threadId }) => threadId === 'first')

    expect(await notifier.getDisplayed()).toMatchObject([{ threadId: 'second' }])
  })
})

describe('schedule', () => {
  it('uses an inexact alarm when Android does not allow exact ones', async () => {
    const { notifier, nativeModule } = await createNotifier({ alarm: AndroidNotificationSetting.DISABLED })
    const timestampMs = Date.parse('2999-01-01T09:00:00Z')

    await notifier.schedule(createNotification({ kind: 'reminder', timestampMs }))

    expect(nativeModule.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      timestamp: timestampMs,
      ...Platform.select({ android: { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } } })
    })
  })
})

describe('setEventHandler', () => {
  async function displayNotification() {
    const { notifier, nativeModule, getNativeNotifications } = await createNotifier()
    await notifier.display(createNotification())
    return { notifier, nativeModule, notification: getNativeNotifications()[0], handleEvent: jest.fn(async () => {}) }
  }

  it('reports a reply with its text', async () => {
    const { notifier, notification, handleEvent } = await displayNotification()
    await notifier.setEventHandler(handleEvent)
    const detail = { notification, pressAction: { id: 'reply' }, input: 'Yes' }

    DeviceEventEmitter.emit('app.notifee.notification-event', { type: EventType.ACTION_PRESS, detail })

    await waitFor(() =>
      expect(handleEvent).toHaveBeenCalledWith({ type: 'reply', notification: REFERENCE, text: 'Yes' })
    )
  })

  it('reports the launching press once although notifee also emits it as an event', async () => {
    const { notifier, nativeModule, notification, handleEvent } = await displayNotification()
    const detail = { notification, pressAction: { id: 'default' } }
    nativeModule.getInitialNotification.mockResolvedValueOnce(detail)
    await notifier.setEventHandler(handleEvent)

    DeviceEventEmitter.emit('app.notifee.notification-event', { type: EventType.PRESS, detail })

    expect(handleEvent.mock.calls).toEqual([[{ type: 'press', notification: REFERENCE }]])
  })

  it('ignores the launch notification that Android repeats without a press action', async () => {
    const { notifier, nativeModule, notification, handleEvent } = await displayNotification()
    nativeModule.getInitialNotification.mockResolvedValue({ notification })

    await notifier.setEventHandler(handleEvent)

    expect(handleEvent).not.toHaveBeenCalled()
  })
})
