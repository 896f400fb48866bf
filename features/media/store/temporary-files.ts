import type { FileStorage } from '@/adapters/file-storage'
import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'

/** Deletes the file and rejects if `client` is disposed, so a slow conversion leaves no file of a removed account. */
export async function moveIntoAccount(
  client: AccountClient,
  fileStorage: FileStorage,
  { uri, targetPath }: { uri: string; targetPath: string }
): Promise<void> {
  if (!client.signal.aborted) return fileStorage.moveTemporaryFile(uri, targetPath)
  await fileStorage.deleteTemporaryFile(uri)
  throw new ApiError('cancelled')
}
