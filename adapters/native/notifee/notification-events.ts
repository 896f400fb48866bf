import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native'

import type { NotificationEvent } from '../../notifier'
import { ACTION_IDS } from './notification-content'
import { parseReference } from './notification-reference'

function parseEvent({ notification: nativeNotification, pressAction, input }: EventDetail): NotificationEvent | null {
  const notification = parseReference(nativeNotification)
  if (!notification) return null
  switch (pressAction?.id) {
    case ACTION_IDS.press:
      return { type: 'press', notification }
    case ACTION_IDS.markDone:
      return { type: 'markDone', notification }
    case ACTION_IDS.reply:
      return { type: 'reply', notification, text: input ?? '' }
    default:
      // Android repeats an old launch notification, without `pressAction`, when it restores the app from Recents.
      return null
  }
}

export async function setEventHandler(handleEvent: (event: NotificationEvent) => Promise<void>): Promise<void> {
  // notifee reports one interaction both as an event and as the initial notification.
  const handledEventKeys = new Set<string>()

  async function handleOnce(detail: EventDetail | null): Promise<void> {
    const event = detail && parseEvent(detail)
    const eventKey = JSON.stringify(event)
    if (!event || handledEventKeys.has(eventKey)) return
    handledEventKeys.add(eventKey)
    await handleEvent(event)
  }

  async function consumeInitialNotification(): Promise<void> {
    await handleOnce(await notifee.getInitialNotification())
  }

  async function handleNativeEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return
    // An initial notification that stays unconsumed would repeat the interaction after a JavaScript reload.
    await Promise.all([handleOnce(detail), consumeInitialNotification()])
  }

  notifee.onForegroundEvent(handleNativeEvent)
  notifee.onBackgroundEvent(handleNativeEvent)
  await consumeInitialNotification()
}
