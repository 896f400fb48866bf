import type { Services } from '@/app/services'
import { reportError } from '@/lib/error-reporter'

/**
 * Empties the temporary directories whenever no session is open: at launch, and after the last account is removed or
 * revoked. At any other time they may hold an account's recording or transfer.
 */
export function watchTemporaryFiles({ adapters, sessions }: Services): void {
  const { fileStorage } = adapters.media

  function deleteUnusedFiles(): void {
    if (sessions.getSessions().length > 0) return
    for (const path of fileStorage.temporaryDirectories) fileStorage.deleteDirectory(path).catch(reportError)
  }

  deleteUnusedFiles()
  sessions.state.subscribe(deleteUnusedFiles)
}
