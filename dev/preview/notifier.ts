import type { BackgroundTasks } from '@/adapters/background-tasks'
import type { LocalNotification, Notifier, NotifierStatus } from '@/adapters/notifier'

import { createFakeBackgroundTasks } from '../fakes/background-tasks'
import { createFakeNotifier } from '../fakes/notifier'
import { showSystemBanner } from './system-banner'

const TRIGGER_CHECK_INTERVAL_MS = 1000

/** `?notifications=denied,muted,batteryOptimized,inexactAlarms,ios` in the preview's URL simulates those phone states. */
function isSimulated(condition: 'denied' | 'muted' | 'batteryOptimized' | 'inexactAlarms' | 'ios'): boolean {
  return (new URLSearchParams(location.search).get('notifications') ?? '').split(',').includes(condition)
}

/** Shows each notification that is not silent as a banner over the page. */
export function createPreviewNotifier(): Notifier {
  const notifier = createFakeNotifier()
  notifier.state.isPermitted = !isSimulated('denied')
  notifier.state.canScheduleExactly = !isSimulated('inexactAlarms')

  async function displayNotification(notification: LocalNotification): Promise<void> {
    await notifier.display(notification)
    if (notification.isSilent || !notifier.state.isPermitted) return
    showSystemBanner(notification, () => void notifier.emitEvent({ type: 'press', notification }))
  }

  setInterval(() => {
    const dueNotifications = notifier.state.scheduled.filter(({ timestampMs }) => timestampMs <= Date.now())
    notifier.state.scheduled = notifier.state.scheduled.filter((scheduled) => !dueNotifications.includes(scheduled))
    dueNotifications.forEach((notification) => void displayNotification(notification))
  }, TRIGGER_CHECK_INTERVAL_MS)

  async function getStatus(): Promise<NotifierStatus> {
    const activeAccountId: string | null = JSON.parse(localStorage.getItem('selection:account') ?? 'null')
    const blockedAccountIds = isSimulated('muted') && activeAccountId !== null ? [activeAccountId] : []
    return { ...(await notifier.getStatus()), blockedAccountIds }
  }

  return { ...notifier, getStatus, display: displayNotification }
}

export function createPreviewBackgroundTasks(): BackgroundTasks {
  const backgroundTasks = createFakeBackgroundTasks({ hasConnectionService: !isSimulated('ios') })
  backgroundTasks.state.isBatteryOptimized = isSimulated('batteryOptimized')
  return backgroundTasks
}
