import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { getContactListOptions } from '@/features/contacts/queries/options'
import { getSavedRepliesOptions } from '@/features/saved-replies/queries/options'
import { getTemplatesOptions } from '@/features/templates/queries/options'

/** Only what the phone lacks is fetched. Each screen refreshes its own data when it opens. */
const PREFETCH_OPTIONS = { notifyOnChangeProps: [], staleTime: Infinity }

/** Loads saved replies, templates and the first contacts ahead of their screens, which then open without a request. */
export function useOfflinePrefetch(): void {
  const client = useAccountClient()
  const canSendTemplates = usePermission('sendTemplates')
  useQuery({ ...getSavedRepliesOptions(client), ...PREFETCH_OPTIONS })
  useQuery({ ...getTemplatesOptions(client), ...PREFETCH_OPTIONS, enabled: canSendTemplates })
  useInfiniteQuery({ ...getContactListOptions(client), ...PREFETCH_OPTIONS })
}
