import type { Services } from '@/app/services'
import { reportError } from '@/lib/error-reporter'

import { watchDownloads } from './download-eviction-task'
import { handleNotificationEvent } from './notification-event-task'
import { pollAccounts } from './polling-task'
import { watchTemporaryFiles } from './temporary-files-task'

/** Call while the entry file runs: the system starts a task without mounting any component. */
export function registerTasks(services: Services): void {
  const { backgroundTasks, notifier } = services.adapters
  backgroundTasks.defineTasks(() => pollAccounts(services))
  notifier.setEventHandler((event) => handleNotificationEvent(services, event).catch(reportError)).catch(reportError)
  watchTemporaryFiles(services)
  watchDownloads(services)
}
