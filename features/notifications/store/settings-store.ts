import { createStore, type StoreApi } from 'zustand/vanilla'

import { ACCOUNT_SETTINGS_NAME, type AccountStorage } from '@/lib/storage/account-storage'

import {
  DEFAULT_NOTIFICATION_SETTINGS,
  notificationSettingsSchema,
  type NotificationSettings
} from '../schemas/notification-settings.schema'

const RECORD_ID = 'current'

export interface SettingsStore {
  state: StoreApi<NotificationSettings>
  restore(): Promise<void>
  /** Applies `patch` at once. If it cannot be stored, reverts it and rejects. */
  updateSettings(patch: Partial<NotificationSettings>): Promise<void>
}

export function createSettingsStore(storage: AccountStorage): SettingsStore {
  const records = storage.openUserData(ACCOUNT_SETTINGS_NAME, notificationSettingsSchema)
  const state = createStore(() => DEFAULT_NOTIFICATION_SETTINGS)
  let storedSettings = DEFAULT_NOTIFICATION_SETTINGS

  return {
    state,
    async restore() {
      storedSettings = (await records.read(RECORD_ID)) ?? DEFAULT_NOTIFICATION_SETTINGS
      state.setState(storedSettings)
    },
    async updateSettings(patch) {
      state.setState(patch)
      const settings = state.getState()
      try {
        await records.write(RECORD_ID, settings)
        storedSettings = settings
      } catch (error) {
        // A later update includes `patch`, so its own write decides whether both are kept.
        if (state.getState() === settings) state.setState(storedSettings)
        throw error
      }
    }
  }
}
