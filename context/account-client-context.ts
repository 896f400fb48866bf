import type { AccountClient } from '@/lib/network/account-client'
import { createRequiredContext } from '@/lib/ui/required-context'

export const [AccountClientContext, useAccountClient] = createRequiredContext<AccountClient>('AccountClient')
