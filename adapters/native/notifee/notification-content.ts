import {
  AndroidCategory,
  AndroidGroupAlertBehavior,
  AndroidStyle,
  type AndroidMessagingStyleMessage,
  type DisplayedNotification,
  type Notification,
  type NotificationAndroid
} from '@notifee/react-native'
import escapeHtml from 'escape-html'

import { PALETTES } from '@/constants/colors'

import type { LocalNotification, NotifierLabels } from '../../notifier'
import { createNotificationData } from './notification-reference'

/** notifee opens the app for the press action whose ID is `default`. */
export const ACTION_IDS = { press: 'default', reply: 'reply', markDone: 'mark-done' } as const
export const REMINDER_CHANNEL_ID = 'reminders'
/** The ID of the connection service's channel and of its notification. */
export const CONNECTION_SERVICE_ID = 'connection-service'

/** `smallIcon` is the drawable that plugins/with-notifications.ts adds. */
export const ANDROID_DEFAULTS = {
  smallIcon: 'notification_icon',
  color: PALETTES.light.actionFill,
  pressAction: { id: ACTION_IDS.press }
} satisfies NotificationAndroid

const MAX_MESSAGES_PER_THREAD = 6

/** notifee parses titles and bodies as HTML on Android. */
function convertToHtml(text: string): string {
  return escapeHtml(text).replaceAll('\n', '<br>')
}

function getDisplayedMessages(threadId: string, displayed: DisplayedNotification[]): AndroidMessagingStyleMessage[] {
  const style = displayed.find(({ id }) => id === threadId)?.notification.android?.style
  return style?.type === AndroidStyle.MESSAGING ? style.messages : []
}

function createKindOptions(
  { threadId, kind, accountId, accountLabel, title, body, timestampMs }: LocalNotification,
  labels: NotifierLabels,
  displayed: DisplayedNotification[]
): NotificationAndroid {
  const text = convertToHtml(body)
  switch (kind) {
    case 'message': {
      const message = { text, timestamp: timestampMs, person: { name: title } }
      const messages = [...getDisplayedMessages(threadId, displayed), message].slice(-MAX_MESSAGES_PER_THREAD)
      const input = { placeholder: labels.replyPlaceholder, allowGeneratedReplies: false }
      return {
        channelId: accountId,
        category: AndroidCategory.MESSAGE,
        style: { type: AndroidStyle.MESSAGING, person: { name: accountLabel }, messages },
        actions: [{ title: labels.reply, pressAction: { id: ACTION_IDS.reply }, input }]
      }
    }
    case 'reminder':
      return {
        channelId: REMINDER_CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        style: { type: AndroidStyle.BIGTEXT, text },
        actions: [{ title: labels.markDone, pressAction: { id: ACTION_IDS.markDone } }]
      }
    case 'notice':
    case 'activity':
      return { channelId: accountId, style: { type: AndroidStyle.BIGTEXT, text } }
  }
}

/** Android shows one notification per thread; a message is appended to those that its thread has in `displayed`. */
export function createAndroidNotification(
  notification: LocalNotification,
  labels: NotifierLabels,
  displayed: DisplayedNotification[]
): Notification {
  // A group member that leaves alerting to a summary, which does not exist, is silent on any channel.
  const silentOptions = { groupId: notification.threadId, groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY }
  return {
    id: notification.threadId,
    title: convertToHtml(notification.title),
    subtitle: convertToHtml(notification.accountLabel),
    body: convertToHtml(notification.body),
    data: createNotificationData(notification),
    android: {
      ...ANDROID_DEFAULTS,
      ...createKindOptions(notification, labels, displayed),
      ...(notification.isSilent && silentOptions),
      timestamp: notification.timestampMs,
      showTimestamp: true
    }
  }
}

/** iOS shows one notification per source and stacks them by thread. */
export function createIosNotification(notification: LocalNotification): Notification {
  const { threadId, sourceId, isSilent } = notification
  return {
    id: `${threadId}/${sourceId}`,
    title: notification.title,
    subtitle: notification.accountLabel,
    body: notification.body,
    data: createNotificationData(notification),
    ios: {
      threadId,
      categoryId: notification.kind,
      foregroundPresentationOptions: { list: true, banner: !isSilent, sound: !isSilent },
      ...(isSilent ? { interruptionLevel: 'passive' } : { sound: 'default' })
    }
  }
}
