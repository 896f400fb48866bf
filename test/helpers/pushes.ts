import { randomUUID } from 'node:crypto'

import { pushPayloadSchema, type PushPayload } from '@/adapters/push.schema'
import type { Account } from '@/features/accounts/schemas/account.schema'

import type { FakeAdapters } from '../fakes/fake-adapters'

/** By default the push is about `chat-1`, which is unread on the florist's site. */
export function createPush(account: Account, fields: Partial<PushPayload> = {}): PushPayload {
  const content = { chatId: 'chat-1', title: 'Maya Collins', body: 'Is it ready?', ...fields }
  return pushPayloadSchema.parse({ id: randomUUID(), accountId: account.id, accountLabel: account.label, ...content })
}

export function getDisplayedBodies({ notifier }: FakeAdapters) {
  return notifier.state.displayed.map(({ body }) => body)
}
