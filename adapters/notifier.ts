/** `message` offers Reply and `reminder` Mark done. A `notice` of a failure and a team's `activity` offer no action. */
export const NOTIFICATION_KINDS = ['message', 'reminder', 'notice', 'activity'] as const
type NotificationKind = (typeof NOTIFICATION_KINDS)[number]

/** The fields that the system returns for a displayed or pressed notification. */
export interface NotificationReference {
  /** Notifications with the same `threadId` are grouped, and dismissed together. */
  threadId: string
  kind: NotificationKind
  accountId: string
  chatId: string | null
  /** The ID of the push, reminder, message or outbox entry that the notification is about. */
  sourceId: string
  /** When the notification is displayed; the trigger time of a scheduled one. */
  timestampMs: number
}

export interface LocalNotification extends NotificationReference {
  accountLabel: string
  title: string
  body: string
  /** Adds the notification to the system's list without a banner, sound or vibration. */
  isSilent: boolean
}

export type NotificationEvent =
  | { type: 'press' | 'markDone'; notification: NotificationReference }
  | { type: 'reply'; notification: NotificationReference; text: string }

export interface NotifierLabels {
  reply: string
  replyPlaceholder: string
  send: string
  markDone: string
  reminderChannel: string
}

export interface NotifierStatus {
  isPermitted: boolean
  /** False when Android may delay scheduled notifications, because "Alarms & reminders" is not allowed. */
  canScheduleExactly: boolean
  /** The accounts whose Android channel the user has turned off. */
  blockedAccountIds: string[]
}

/** The system's local notifications. Without permission, `display` and `schedule` do nothing. */
export interface Notifier {
  /** Call before `display` and `schedule`, and again when the language changes. */
  setLabels(labels: NotifierLabels): Promise<void>
  /** Call once, while the entry file runs. The handler also receives the event that launched the app. */
  setEventHandler(handleEvent: (event: NotificationEvent) => Promise<void>): Promise<void>
  getStatus(): Promise<NotifierStatus>
  /** Shows the system prompt if the system still allows one. Resolves with whether notifications are permitted. */
  requestPermission(): Promise<boolean>
  /** Opens the system's settings for the app, or for the channel of `accountId`. */
  openSettings(accountId?: string): Promise<void>
  openExactAlarmSettings(): Promise<void>
  display(notification: LocalNotification): Promise<void>
  getDisplayed(): Promise<NotificationReference[]>
  /** Removes the displayed notifications that match `predicate`. */
  dismiss(predicate: (notification: NotificationReference) => boolean): Promise<void>
  /** Replaces the scheduled notification with the same `threadId`. `timestampMs` must be in the future. */
  schedule(notification: LocalNotification): Promise<void>
  /** Cancels the scheduled notifications that match `predicate`. */
  cancelScheduled(predicate: (notification: NotificationReference) => boolean): Promise<void>
  deleteAccountChannel(accountId: string): Promise<void>
  setBadgeCount(count: number): Promise<void>
}
