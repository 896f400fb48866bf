import type { Adapters } from '@/adapters/adapters'
import { createAccountFiles } from '@/features/media/store/account-files'
import type { AccountClient } from '@/lib/account-client'

/** Returns the size of all stored records, at one byte per character, plus the files of the `clients`. */
export async function measureUsedBytes(
  { keyValueStorage, media }: Adapters,
  clients: AccountClient[]
): Promise<number> {
  const records = await keyValueStorage.multiGet(await keyValueStorage.getAllKeys())
  const recordSizes = records.map(([key, value]) => key.length + (value?.length ?? 0))
  const fileSizes = await Promise.all(
    clients.map((client) => createAccountFiles(client, media.fileStorage).getUsedBytes())
  )
  return [...recordSizes, ...fileSizes].reduce((totalBytes, sizeBytes) => totalBytes + sizeBytes, 0)
}
