import { InfiniteQueryObserver } from '@tanstack/react-query'

import type { KeyValueStorage } from '@/adapters/key-value-storage'
import { createAccountSession } from '@/app/account-session'
import type { Account } from '@/features/accounts/schemas/account.schema'
import { createAccountStore } from '@/features/accounts/store/account-store'
import { getChatPagingOptions } from '@/features/chats/queries/options'
import { createPresenter } from '@/features/notifications/store/presenter'

import type { FakeAdapters } from '../fakes/fake-adapters'
import type { Network } from './network'
import { USER_ID } from './site-model'

const ACCOUNT: Account = {
  id: 'account-1',
  siteUrl: 'https://shop.example',
  label: 'Shop',
  role: 'admin',
  userId: USER_ID,
  pushRegistered: false,
  addedAt: new Date(0).toISOString(),
  status: 'connected'
}

/** One run of the app's real session (outbox, sync and caches) with the chat list open, on storage that outlives it. */
export async function startAppProcess(adapters: FakeAdapters, network: Network) {
  const storage = adapters.keyValueStorage
  let remainingWriteCount = Infinity

  function attemptWrite(write: () => Promise<void>) {
    remainingWriteCount -= 1
    return remainingWriteCount >= 0 ? write() : new Promise<void>(() => {})
  }

  const keyValueStorage: KeyValueStorage = {
    ...storage,
    // Each key is a separate write, because `multiSet` is not atomic on iOS.
    async multiSet(entries) {
      for (const entry of entries) await attemptWrite(() => storage.multiSet([entry]))
    },
    async multiRemove(keys) {
      for (const key of keys) await attemptWrite(() => storage.multiRemove([key]))
    }
  }

  const session = createAccountSession(ACCOUNT, 'device-token', {
    adapters: { ...adapters, keyValueStorage },
    config: { isHttpAllowed: false, httpOptions: { adapter: network.httpAdapter } },
    accountStore: createAccountStore(keyValueStorage),
    presenter: createPresenter(adapters.notifier),
    onUnauthorized() {}
  })
  await session.restore()
  session.sync.start()
  const listOptions = getChatPagingOptions(session.client, session.chatCache, { filter: 'all', topic: null })
  const closeChatList = new InfiniteQueryObserver(session.client.queryClient, listOptions).subscribe(() => {})

  return {
    session,
    /** After `writeCount` more writes, the next one never completes and the process counts as crashed. */
    scheduleCrash: (writeCount: number) => void (remainingWriteCount = writeCount),
    hasCrashed: () => remainingWriteCount < 0,
    stopProcess() {
      remainingWriteCount = -1
      session.client.dispose()
      closeChatList()
    }
  }
}
