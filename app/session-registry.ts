import { focusManager } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Account } from '@/features/accounts/schemas/account.schema'
import { getActiveAccount } from '@/features/accounts/store/account-store'

import { createAccountSession, type AccountSession, type SessionDependencies } from './account-session'

/** The open sessions by account ID. */
export interface SessionRegistry {
  state: StoreApi<ReadonlyMap<string, AccountSession>>
  getSession(accountId: string): AccountSession | undefined
  getSessions(): AccountSession[]
  /** Creates a session that is neither restored nor registered. */
  createSession(account: Account, deviceToken: string | null): AccountSession
  openSession(account: Account, deviceToken: string): Promise<void>
  closeSession(accountId: string): void
  /** Runs sync for the active account only, and only in the foreground. */
  updateSyncStates(): void
}

export function createSessionRegistry(dependencies: SessionDependencies): SessionRegistry {
  const state = createStore<ReadonlyMap<string, AccountSession>>(() => new Map())

  function updateSyncStates(): void {
    const activeAccountId = getActiveAccount(dependencies.accountStore.state.getState())?.id
    state
      .getState()
      .forEach(({ sync }, accountId) =>
        accountId === activeAccountId && focusManager.isFocused() ? sync.start() : sync.stop()
      )
  }
  state.subscribe(updateSyncStates)
  dependencies.accountStore.state.subscribe(updateSyncStates)

  function createSession(account: Account, deviceToken: string | null): AccountSession {
    return createAccountSession(account, deviceToken, dependencies)
  }

  function closeSession(accountId: string): void {
    const session = state.getState().get(accountId)
    if (!session) return
    state.setState((sessions) => new Map([...sessions].filter(([id]) => id !== accountId)), true)
    session.client.dispose()
  }

  return {
    state,
    createSession,
    closeSession,
    updateSyncStates,
    getSession: (accountId) => state.getState().get(accountId),
    getSessions: () => [...state.getState().values()],
    async openSession(account, deviceToken) {
      closeSession(account.id)
      const session = createSession(account, deviceToken)
      try {
        await session.restore()
      } catch (error) {
        session.client.dispose()
        throw error
      }
      state.setState((sessions) => new Map(sessions).set(account.id, session), true)
    }
  }
}
