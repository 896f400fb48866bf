import { useCurrentUser } from '../queries/use-queries'
import { useActiveAccount } from './use-accounts'

/** Returns the name that customers see. The account's label, which the user can change, is only its fallback. */
export function useBusinessName(): string {
  const { label } = useActiveAccount()
  return useCurrentUser().data?.siteName ?? label
}
