import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useCapability } from '@/hooks/use-capability'

/** Whether the site supports blocking, and the user's role may block and unblock. */
export function useCanBlock(): boolean {
  const hasBlocking = useCapability('blocking')
  return usePermission('blockContacts') && hasBlocking
}
