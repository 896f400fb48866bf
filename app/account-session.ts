import { matchQuery, type Query } from '@tanstack/react-query'

import type { Adapters } from '@/adapters/adapters'
import { getCurrentUserOptions } from '@/features/accounts/queries/options'
import type { Account } from '@/features/accounts/schemas/account.schema'
import { watchAccountPause } from '@/features/accounts/store/account-pause'
import type { AccountStore } from '@/features/accounts/store/account-store'
import { createAiStore, type AiStore } from '@/features/ai/store/ai-store'
import { chatKeys } from '@/features/chats/queries/keys'
import { createChatActions, type ChatActions } from '@/features/chats/store/chat-actions'
import { createChatCache, type ChatCache } from '@/features/chats/store/chat-cache'
import { watchChatCounts } from '@/features/chats/store/count-watcher'
import { createStoredFilter, type StoredFilter } from '@/features/inbox/store/stored-filter'
import { createAccountFiles, type AccountFiles } from '@/features/media/store/account-files'
import { createLibraryUploads, type LibraryUploads } from '@/features/media/store/library-uploads'
import { createSelections, type Selections } from '@/features/media/store/selections'
import { messageKeys } from '@/features/messages/queries/keys'
import { createMessageStore, type MessageStore } from '@/features/messages/store/message-store'
import {
  createAccountNotifications,
  type AccountNotifications
} from '@/features/notifications/store/account-notifications'
import type { Presenter } from '@/features/notifications/store/presenter'
import { createOutbox, type Outbox } from '@/features/outbox/store/outbox'
import { createQueue, type Queue } from '@/features/queue/store/queue'
import { createReminderStore, type ReminderStore } from '@/features/reminders/store/reminder-store'
import { createSync, type Sync } from '@/features/sync/store/sync'
import { createCoalescedTask } from '@/lib/async/task-queue'
import { reportBackgroundError } from '@/lib/error-reporter'
import { createId } from '@/lib/id'
import { createAccountClient, type AccountClient } from '@/lib/network/account-client'
import type { SiteProfile } from '@/lib/network/site-profile'
import type { DeletionScope } from '@/lib/storage/account-storage'
import type { AppConfig } from '@/types/app-config'

import { watchLostChats } from './chat-cleanup'
import { discardDerivedData } from './message-edits'

const STORE_QUERY_KEYS = [chatKeys.all, chatKeys.lists, chatKeys.counts, messageKeys.histories, messageKeys.requests]

/** A cache reset leaves these queries to sync and the message store, which keep their data on screen meanwhile. */
function isReplacedByStore(query: Query): boolean {
  return STORE_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, query))
}

/** The services of one account. Every connected account has a session, so inactive accounts keep sending. */
export interface AccountSession {
  /** Changes when the account is paired again. */
  sessionId: string
  client: AccountClient
  files: AccountFiles
  selections: Selections
  libraryUploads: LibraryUploads
  chatCache: ChatCache
  chatActions: ChatActions
  messageStore: MessageStore
  outbox: Outbox
  sync: Sync
  queue: Queue
  storedFilter: StoredFilter
  aiStore: AiStore
  reminders: ReminderStore
  notifications: AccountNotifications
  /** Reads the account's stored data and resumes its outbox. It awaits no request. */
  restore(): Promise<void>
  /** Fetches everything from the site again, and at once drops what the role may not see. User data stays. */
  resetCache(): Promise<void>
  /** Ends the session and deletes the account's records and files. */
  deleteData(scope: DeletionScope): Promise<void>
}

export interface SessionDependencies {
  adapters: Adapters
  config: AppConfig
  accountStore: AccountStore
  presenter: Presenter
  onUnauthorized(session: AccountSession): void
}

export function createAccountSession(
  account: Account,
  deviceToken: string | null,
  { adapters, config, accountStore, presenter, onUnauthorized }: SessionDependencies
): AccountSession {
  const refreshRole = createCoalescedTask(applyCurrentRole)
  const client = createAccountClient({
    account,
    deviceToken,
    config,
    keyValueStorage: adapters.keyValueStorage,
    onUnauthorized: () => onUnauthorized(session),
    onForbidden(path) {
      if (path !== '/me') refreshRole().catch(reportBackgroundError)
    }
  })
  const files = createAccountFiles(client, adapters.media)
  const selections = createSelections(client, files, adapters.media)
  const libraryUploads = createLibraryUploads(client, files)
  const chatCache = createChatCache(client, getAccount)
  const chatActions = createChatActions(client, chatCache)
  const messageStore = createMessageStore(client, chatCache.getChat)
  const outbox = createOutbox(client, files, messageStore)
  const { readMarks } = chatActions
  const sync = createSync({ client, chatCache, messageStore, outbox, readMarks, refreshRole })
  const queue = createQueue({ client, chatCache, chatActions, outbox, sync })
  const storedFilter = createStoredFilter(client.storage)
  const aiStore = createAiStore(client)
  const reminders = createReminderStore(client, chatCache)
  const notifications = createAccountNotifications({
    client,
    accountStore,
    chatCache,
    chatActions,
    messageStore,
    outbox,
    sync,
    presenter,
    notifier: adapters.notifier,
    pushGateway: adapters.pushGateway
  })

  messageStore.onMessageEdited((edit) => discardDerivedData(client, files, edit))
  // A polled chat can carry an edit of its last message for which no event has arrived.
  chatCache.onChatChanged(({ id, lastMessage }) => {
    if (lastMessage) messageStore.receivePreview(id, lastMessage).catch(reportBackgroundError)
  })
  watchLostChats({ client, chatCache, messageStore, outbox, files, aiStore })

  function getAccount(): Account {
    return accountStore.getAccount(account.id) ?? account
  }

  function storeSiteProfile(siteProfile: SiteProfile): void {
    accountStore.applySiteChange(account.id, { siteProfile }).catch(reportBackgroundError)
  }

  async function applyCurrentRole(): Promise<void> {
    const { role } = await client.queryClient.query({ ...getCurrentUserOptions(client), staleTime: 0, retry: false })
    if (role === getAccount().role) return
    // The old role's rows go first: once the new role is stored, a restart would not know to delete them.
    await Promise.all([client.storage.clearCache(), files.clearDownloads().catch(reportBackgroundError)])
    await accountStore.applySiteChange(account.id, { role }).catch(reportBackgroundError)
    await resetCache()
  }

  async function resetCache(): Promise<void> {
    // Clearing is synchronous, so no response handler can interleave with these steps.
    const storageCleared = client.storage.clearCache()
    client.queryPersister.clear()
    chatCache.removeForbiddenChats()
    messageStore.clear()
    aiStore.clear()
    const queriesReset = client.queryClient.resetQueries({ predicate: (query) => !isReplacedByStore(query) })
    await Promise.all([storageCleared, queriesReset, sync.reloadChats()])
  }

  const session: AccountSession = {
    sessionId: createId(),
    client,
    files,
    selections,
    libraryUploads,
    chatCache,
    chatActions,
    messageStore,
    outbox,
    aiStore,
    sync,
    queue,
    storedFilter,
    reminders,
    notifications,
    resetCache,
    async restore() {
      client.siteProfile.subscribe(storeSiteProfile)
      watchAccountPause(client, accountStore, () => onUnauthorized(session))
      const [pickedFiles, libraryFiles] = await Promise.all([
        selections.restore(),
        libraryUploads.restore(),
        client.siteClock.restore(),
        client.problemLog.restore(),
        client.queryPersister.restoreQueries(),
        chatCache.restore(),
        messageStore.restore(),
        queue.closes.restore(),
        storedFilter.restore(),
        reminders.restore(),
        notifications.restore()
      ])
      await Promise.all([
        outbox.restore([...pickedFiles, ...libraryFiles]),
        aiStore.restore((chatId) => chatCache.getChat(chatId) !== undefined)
      ])
      watchChatCounts({
        client,
        chatCache,
        pullMissedChanges: sync.pullMissedChanges,
        onUnreadCount: (unreadCount) => accountStore.setUnreadCount(account.id, unreadCount)
      })
      queue.closes.start()
      sync.pollWhileInactive()
    },
    async deleteData(scope) {
      client.dispose()
      accountStore.setUnreadCount(account.id, 0)
      await Promise.all([client.storage.deleteRecords(scope), files.deleteAllFiles()])
    }
  }
  return session
}
