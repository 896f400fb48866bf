import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { useIsOffline } from '@/hooks/use-is-offline'
import { reportError } from '@/lib/error-reporter'

import type { CloseRequest } from '../schemas/deferred-close.schema'
import { useQueue } from '../store/queue'
import { useQueueNavigation } from './use-queue-navigation'

/** Returns a function that requests a deferred close and offers Undo. Offline, it says that the chat stays open. */
export function useCloseChat(): (request: CloseRequest) => void {
  const { t } = useTranslation(['queue', 'common'])
  const { closes } = useQueue()
  const isOffline = useIsOffline()
  const showChat = useQueueNavigation()

  function undoClose(chatId: string): void {
    closes.undoClose(chatId).catch(reportError)
    showChat(chatId)
  }

  return (request) => {
    if (isOffline) return showToast({ message: t('offline') })
    closes.requestClose(request).catch(reportError)
    showToast({
      message: t(request.pendingEntryIds.length > 0 ? 'closing' : 'closed'),
      action: { label: t('common:actions.undo'), onPress: () => undoClose(request.chatId) }
    })
  }
}
