import pLimit from 'p-limit'
import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { KeyValueStorage } from '@/adapters/key-value-storage'
import { evictCacheWhenFull } from '@/lib/storage/account-storage'
import { createRecordStore, getKeysWithPrefix } from '@/lib/storage/record-store'
import { compareTimestamps } from '@/lib/time/timestamps'

import { accountSchema, type Account, type UserDataCounts } from '../schemas/account.schema'
import { countUserData } from './user-data-counts'

const ACCOUNT_PREFIX = 'account:'

/** An account whose record is corrupt. Its data stays until the user removes it. */
interface DamagedAccount {
  id: string
  counts: UserDataCounts
}

interface AccountsState {
  /** Oldest first, without the accounts that are being removed. */
  accounts: Account[]
  damagedAccounts: DamagedAccount[]
  selectedAccountId: string | null
  /** Unread chats by account ID. Not stored. */
  unreadCounts: Record<string, number>
}

export interface AccountStore {
  state: StoreApi<AccountsState>
  /** Returns every readable account, including those whose removal was interrupted. */
  restoreAccounts(): Promise<Account[]>
  getAccount(accountId: string): Account | undefined
  saveAccount(account: Account): Promise<void>
  /** Does nothing if the account has been removed. */
  updateAccount(accountId: string, patch: Partial<Account>): Promise<void>
  /** Like `updateAccount`, for what the site decides. `patch` takes effect even if the write fails and this rejects. */
  applySiteChange(accountId: string, patch: Partial<Account>): Promise<void>
  /** Resolves to the number of account records that remain. */
  deleteAccountRecord(accountId: string): Promise<number>
  /** Stops listing a damaged account until the next launch. */
  dismissDamagedAccount(accountId: string): void
  selectAccount(accountId: string): Promise<void>
  setUnreadCount(accountId: string, unreadCount: number): void
}

export function getActiveAccount({ accounts, selectedAccountId }: AccountsState): Account | undefined {
  return accounts.find((account) => account.id === selectedAccountId) ?? accounts[0]
}

export function createAccountStore(storage: KeyValueStorage): AccountStore {
  const accountRecords = createRecordStore(evictCacheWhenFull(storage), ACCOUNT_PREFIX, accountSchema)
  const selectionRecords = createRecordStore(storage, 'selection:', z.string())
  const state = createStore<AccountsState>(() => ({
    accounts: [],
    damagedAccounts: [],
    selectedAccountId: null,
    unreadCounts: {}
  }))
  const enqueueTask = pLimit(1)

  function getAccount(accountId: string): Account | undefined {
    return state.getState().accounts.find((account) => account.id === accountId)
  }

  function setInMemory(account: Account): void {
    const otherAccounts = state.getState().accounts.filter(({ id }) => id !== account.id)
    state.setState({ accounts: listVisibleAccounts([...otherAccounts, account]) })
  }

  async function writeAccount(account: Account): Promise<void> {
    await accountRecords.write(account.id, account)
    setInMemory(account)
  }

  async function listStoredIds(): Promise<string[]> {
    return (await getKeysWithPrefix(storage, ACCOUNT_PREFIX)).map((key) => key.slice(ACCOUNT_PREFIX.length))
  }

  async function findDamagedAccounts(readableAccounts: Account[]): Promise<DamagedAccount[]> {
    const damagedIds = (await listStoredIds()).filter((id) => !readableAccounts.some((account) => account.id === id))
    return Promise.all(damagedIds.map(async (id) => ({ id, counts: await countUserData(storage, id) })))
  }

  return {
    state,
    getAccount,
    async restoreAccounts() {
      const accounts = [...(await accountRecords.readAll()).values()]
      const selectedAccountId = await selectionRecords.read('account')
      const damagedAccounts = await findDamagedAccounts(accounts)
      state.setState({ accounts: listVisibleAccounts(accounts), damagedAccounts, selectedAccountId })
      return accounts
    },
    saveAccount: (account) => enqueueTask(() => writeAccount(account)),
    updateAccount: (accountId, patch) =>
      enqueueTask(async () => {
        const account = getAccount(accountId)
        if (account) await writeAccount({ ...account, ...patch })
      }),
    applySiteChange: (accountId, patch) =>
      enqueueTask(async () => {
        const account = getAccount(accountId)
        if (!account) return
        const changedAccount = { ...account, ...patch }
        setInMemory(changedAccount)
        await accountRecords.write(accountId, changedAccount)
      }),
    async deleteAccountRecord(accountId) {
      await accountRecords.remove(accountId)
      return (await listStoredIds()).length
    },
    dismissDamagedAccount(accountId) {
      state.setState({ damagedAccounts: state.getState().damagedAccounts.filter(({ id }) => id !== accountId) })
    },
    selectAccount(accountId) {
      state.setState({ selectedAccountId: accountId })
      return selectionRecords.write('account', accountId)
    },
    setUnreadCount(accountId, unreadCount) {
      const { unreadCounts } = state.getState()
      if (unreadCounts[accountId] === unreadCount) return
      state.setState({ unreadCounts: { ...unreadCounts, [accountId]: unreadCount } })
    }
  }
}

function listVisibleAccounts(accounts: Account[]): Account[] {
  return accounts
    .filter((account) => account.status !== 'removing')
    .sort((first, second) => compareTimestamps(first.addedAt, second.addedAt))
}
