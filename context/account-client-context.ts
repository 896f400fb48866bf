import type { AccountClient } from '@/lib/account-client'
import { createRequiredContext } from '@/lib/required-context'

export const [AccountClientContext, useAccountClient] = createRequiredContext<AccountClient>('AccountClient')
