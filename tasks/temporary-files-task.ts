import type { Services } from '@/app/services'
import { getAccountDirectories } from '@/features/media/utils/storage-paths'
import { reportError } from '@/lib/error-reporter'

/** Deletes temporary files at the moments when nothing can be using them. Call it before any session opens. */
export function watchTemporaryFiles({ adapters, sessions }: Services): void {
  const { fileStorage } = adapters.media

  function deleteDirectory(path: string): void {
    fileStorage.deleteDirectory(path).catch(reportError)
  }

  fileStorage.temporaryDirectories.forEach(deleteDirectory)
  sessions.state.subscribe((openSessions, previousSessions) => {
    // All accounts share these directories, so any open session may have a recording or a transfer in them.
    if (openSessions.size === 0) fileStorage.temporaryDirectories.forEach(deleteDirectory)
    // A selection is held in memory, so no record refers to the files that an earlier session picked.
    for (const accountId of openSessions.keys()) {
      if (!previousSessions.has(accountId)) deleteDirectory(getAccountDirectories(accountId).selected)
    }
  })
}
