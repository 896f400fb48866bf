import { useQuery } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { getSavedRepliesOptions } from '@/features/saved-replies/queries/options'
import { getTemplatesOptions } from '@/features/templates/queries/options'

/** Keeps the saved replies and templates stored, so they work offline even if no screen has used them yet. */
export function useOfflinePrefetch(): void {
  const client = useAccountClient()
  const canSendTemplates = usePermission('sendTemplates')
  useQuery({ ...getSavedRepliesOptions(client), notifyOnChangeProps: [] })
  useQuery({ ...getTemplatesOptions(client), notifyOnChangeProps: [], enabled: canSendTemplates })
}
