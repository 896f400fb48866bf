import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useChatCache } from '@/features/chats/store/chat-cache'
import { getContactListOptions } from '@/features/contacts/queries/options'
import { getSavedRepliesOptions } from '@/features/saved-replies/queries/options'
import { getTemplatesOptions } from '@/features/templates/queries/options'
import { useHasElapsed } from '@/hooks/use-has-elapsed'

/** Only what the phone lacks is fetched. Each screen refreshes its own data when it opens. */
const PREFETCH_OPTIONS = { notifyOnChangeProps: [], staleTime: Infinity }
/** A launch has more urgent requests than the one for contacts, which are not stored. */
const LAUNCH_DURATION_MS = 15_000

/** True from the start for an account without cached chats, which has no missed changes to fetch. */
function useIsLaunchFinished(): boolean {
  const chatCache = useChatCache()
  const [hasStartedWithoutChats] = useState(() => chatCache.getChats().length === 0)
  return useHasElapsed(LAUNCH_DURATION_MS) || hasStartedWithoutChats
}

/** Loads saved replies, templates and the first contacts ahead of their screens, which then open without a request. */
export function useOfflinePrefetch(): void {
  const client = useAccountClient()
  const canSendTemplates = usePermission('sendTemplates')
  useQuery({ ...getSavedRepliesOptions(client), ...PREFETCH_OPTIONS })
  useQuery({ ...getTemplatesOptions(client), ...PREFETCH_OPTIONS, enabled: canSendTemplates })
  useInfiniteQuery({ ...getContactListOptions(client), ...PREFETCH_OPTIONS, enabled: useIsLaunchFinished() })
}
