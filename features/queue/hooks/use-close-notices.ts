import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { showToast } from '@/components/ui/toast'
import { useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { useIsAppActive } from '@/hooks/use-is-app-active'
import { useOpenChat } from '@/hooks/use-open-chat'
import { isolateHandle } from '@/i18n/bidi'

import type { CloseNotice } from '../store/deferred-closes'
import { useQueue } from '../store/queue'

/** A toast replaces the previous one, so each notice has this long before the next. */
const NOTICE_INTERVAL_MS = 5000

/** Shows a toast for each chat that is open although the user closed it, once the account is on screen. */
export function useCloseNotices(): void {
  const { t } = useTranslation('queue')
  const openChat = useOpenChat()
  const { notices } = useQueue().closes
  const { pausedAt } = useActiveAccount()
  const isVisible = useIsAppActive() && !pausedAt
  const [notice] = useStore(notices)

  const showNotice = useEffectEvent(({ chatId, contact, reason }: CloseNotice) =>
    showToast({
      message: t(`notices.${reason}`, { name: isolateHandle(getContactName(contact)) }),
      action: { label: t('view'), onPress: () => openChat({ chatId }) }
    })
  )

  useEffect(() => {
    if (!notice || !isVisible) return
    showNotice(notice)
    const timer = setTimeout(() => notices.setState((current) => current.slice(1), true), NOTICE_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [notices, notice, isVisible])
}
