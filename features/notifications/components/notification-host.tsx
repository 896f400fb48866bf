import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import { useNotifications } from '../hooks/use-notifications'
import { usePendingPress } from '../hooks/use-pending-press'
import { NotificationCard } from './notification-card'

/** Draws the in-app card and opens pressed notifications. Mounted after the navigator, once that is ready. */
export function NotificationHost(): ReactElement | null {
  const { presenter, pendingPress } = useNotifications()
  const notification = useStore(presenter.card)
  usePendingPress()

  function closeCard(): void {
    presenter.card.setState(null)
  }

  function openNotification(): void {
    closeCard()
    pendingPress.setState(notification, true)
  }

  return notification && <NotificationCard notification={notification} onPress={openNotification} onClose={closeCard} />
}
