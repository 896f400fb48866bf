import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type IOSNotificationCategory,
  type Notification
} from '@notifee/react-native'
import { Linking, Platform } from 'react-native'

import type { LocalNotification, Notifier, NotifierLabels, NotifierStatus } from '../notifier'
import {
  ACTION_IDS,
  createAndroidNotification,
  createIosNotification,
  REMINDER_CHANNEL_ID
} from './notifee/notification-content'
import { setEventHandler } from './notifee/notification-events'
import { findNotificationIds, parseReference } from './notifee/notification-reference'

function createIosCategories(labels: NotifierLabels): IOSNotificationCategory[] {
  const input = { buttonText: labels.send, placeholderText: labels.replyPlaceholder }
  return [
    { id: 'message', actions: [{ id: ACTION_IDS.reply, title: labels.reply, input, authenticationRequired: true }] },
    { id: 'reminder', actions: [{ id: ACTION_IDS.markDone, title: labels.markDone }] }
  ]
}

async function getStatus(): Promise<NotifierStatus> {
  const [settings, channels] = await Promise.all([notifee.getNotificationSettings(), notifee.getChannels()])
  return {
    isPermitted: settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    canScheduleExactly: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    blockedAccountIds: channels.filter((channel) => channel.blocked).map((channel) => channel.id)
  }
}

export function createNativeNotifier(): Notifier {
  let currentLabels: NotifierLabels | null = null

  /** On Android this also creates the notification's channel, or updates its name. */
  async function prepareNotification(notification: LocalNotification): Promise<Notification> {
    if (Platform.OS === 'ios') return createIosNotification(notification)
    if (!currentLabels) throw new Error('Notifier labels are not set: call setLabels before display or schedule')

    const channel =
      notification.kind === 'reminder'
        ? { id: REMINDER_CHANNEL_ID, name: currentLabels.reminderChannel }
        : { id: notification.accountId, name: notification.accountLabel }
    await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' })
    return createAndroidNotification(notification, currentLabels, await notifee.getDisplayedNotifications())
  }

  return {
    setEventHandler,
    getStatus,
    async setLabels(labels) {
      currentLabels = labels
      await notifee.setNotificationCategories(createIosCategories(labels))
    },
    async requestPermission() {
      if ((await getStatus()).isPermitted) return true
      const { authorizationStatus } = await notifee.requestPermission()
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    },
    openSettings: (accountId) =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(accountId),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async display(notification) {
      if (!(await getStatus()).isPermitted) return
      await notifee.displayNotification(await prepareNotification(notification))
    },
    async getDisplayed() {
      const entries = await notifee.getDisplayedNotifications()
      return entries.flatMap(({ notification }) => parseReference(notification) ?? [])
    },
    async dismiss(predicate) {
      const ids = findNotificationIds(await notifee.getDisplayedNotifications(), predicate)
      if (ids.length > 0) await notifee.cancelDisplayedNotifications(ids)
    },
    async schedule(notification) {
      const { isPermitted, canScheduleExactly } = await getStatus()
      if (!isPermitted) return
      // notifee drops an exact alarm without an error when Android has not allowed exact alarms.
      const type = canScheduleExactly ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.timestampMs,
        alarmManager: { type }
      })
    },
    async cancelScheduled(predicate) {
      const ids = findNotificationIds(await notifee.getTriggerNotifications(), predicate)
      if (ids.length > 0) await notifee.cancelTriggerNotifications(ids)
    },
    deleteAccountChannel: (accountId) => notifee.deleteChannel(accountId),
    setBadgeCount: (count) => notifee.setBadgeCount(count)
  }
}
