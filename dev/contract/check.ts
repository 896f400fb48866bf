import type { CurrentUser } from '@/features/accounts/schemas/team.schema'

import type { ContractClient } from './contract-client'

export interface CheckContext {
  client: ContractClient
  user: CurrentUser
}

export interface Check<Context = CheckContext> {
  /** Starts with the request: `GET /chats lists the newest chat first`. */
  title: string
  /** Resolves if the site passes. Otherwise it throws, through a function of `assertions.ts`. */
  run: (context: Context) => Promise<unknown>
}

export interface CheckGroup {
  /** These change nothing that outlasts the device token. */
  checks?: Check[]
  /** These run only with `--chat`, and may write to that chat. */
  chatChecks?: Check<CheckContext & { chatId: string }>[]
}
