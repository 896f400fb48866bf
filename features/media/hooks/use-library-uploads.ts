import { useAccountClient } from '@/context/account-client-context'
import type { AccountClient } from '@/lib/network/account-client'

import type { AccountFiles } from '../store/account-files'
import { createLibraryUploads, type LibraryUploads } from '../store/library-uploads'
import { useAccountFiles } from './use-account-files'

const uploadsByClient = new WeakMap<AccountClient, LibraryUploads>()

function getLibraryUploads(client: AccountClient, files: AccountFiles): LibraryUploads {
  const uploads = uploadsByClient.get(client) ?? createLibraryUploads(client, files)
  uploadsByClient.set(client, uploads)
  return uploads
}

/** The active account's uploads. They continue after the Media library screen closes. */
export function useLibraryUploads(): LibraryUploads {
  return getLibraryUploads(useAccountClient(), useAccountFiles())
}
