import type { Services } from '@/app/services'
import { reportError } from '@/lib/error-reporter'

/** Deletes temporary files at the moments when nothing can be using them. Call it before any session opens. */
export function watchTemporaryFiles({ adapters, sessions }: Services): void {
  const { fileStorage } = adapters.media

  function deleteTemporaryFiles(): void {
    for (const path of fileStorage.temporaryDirectories) fileStorage.deleteDirectory(path).catch(reportError)
  }

  deleteTemporaryFiles()
  sessions.state.subscribe((openSessions) => {
    // All accounts share these directories, so any open session may have a recording or a transfer in them.
    if (openSessions.size === 0) deleteTemporaryFiles()
  })
}
