import { useAccountClient } from '@/context/account-client-context'
import { useAdapters } from '@/context/adapters-context'

import { type AccountFiles, createAccountFiles } from '../store/account-files'

export function useAccountFiles(): AccountFiles {
  return createAccountFiles(useAccountClient(), useAdapters().media)
}
