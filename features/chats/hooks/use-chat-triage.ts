import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { useAiStore } from '@/features/ai/store/ai-store'
import { useFormatter } from '@/hooks/use-formatter'
import { reportError } from '@/lib/error-reporter'

import type { Chat } from '../schemas/chat.schema'
import { useChatActions } from '../store/chat-actions'
import { useChatCache } from '../store/chat-cache'
import { applyTriage, undoTriage, type TriageAction, type TriageFailure } from '../utils/triage'

/** Resolves to whether the action succeeded for every chat. It never rejects. */
type TriageChats = (chats: Chat[], action: TriageAction) => Promise<boolean>

/**
 * Returns a function that applies an action to chats and offers Undo, which also works after the caller unmounts.
 * Failures are shown in a toast, unless the action covered several chats and `onBatchFailures` is given.
 */
export function useChatTriage(onBatchFailures?: (failures: TriageFailure[]) => void): TriageChats {
  const { t } = useTranslation(['chats', 'common'])
  const { formatDateTime } = useFormatter()
  const actions = useChatActions()
  const chatCache = useChatCache()
  const aiStore = useAiStore()

  function getResultMessage(action: TriageAction, chatCount: number): string {
    if (action.type !== 'setFollowUp') return t(`triage.${action.type}`, { count: chatCount })
    if (action.followUpAt === null) return t('followUp.cleared')
    return t('followUp.saved', { time: formatDateTime(action.followUpAt, new Date()) })
  }

  function reportFailures(failures: TriageFailure[], chatCount: number): void {
    if (onBatchFailures && chatCount > 1) onBatchFailures(failures)
    else failures.forEach(({ error }) => reportError(error))
  }

  async function undoAction(changedChats: Chat[], action: TriageAction): Promise<void> {
    const { skippedChats, failures } = await undoTriage(actions, chatCache, changedChats, action)
    reportFailures(failures, changedChats.length)
    if (skippedChats.length > 0) showToast({ message: t('triage.notUndone', { count: skippedChats.length }) })
  }

  return async (chats, action) => {
    // Without a topic from the site, a row would fall back to the on-device model's.
    if (action.type === 'setTopic' && action.topic === null) chats.forEach(({ id }) => aiStore.dismissTopic(id))

    const { changedChats, failures } = await applyTriage(actions, chats, action)
    if (changedChats.length > 0) {
      showToast({
        message: getResultMessage(action, changedChats.length),
        action: { label: t('common:actions.undo'), onPress: () => void undoAction(changedChats, action) }
      })
    }
    reportFailures(failures, chats.length)
    return failures.length === 0
  }
}
