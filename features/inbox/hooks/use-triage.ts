import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useChatActions } from '@/features/chats/store/chat-actions'
import { reportError } from '@/lib/error-reporter'

import { useInbox } from '../store/inbox-store'
import { getUndoTask, runTriageTasks, type TriageAction, type TriageTask } from '../utils/triage'

/** Returns a function that applies an action to chats, offers Undo, and reports each chat that failed. */
export function useTriage(): (chats: Chat[], action: TriageAction) => void {
  const { t } = useTranslation(['inbox', 'common'])
  const actions = useChatActions()
  const setTriageFailures = useInbox((state) => state.setTriageFailures)

  async function runTasks(tasks: TriageTask[]): Promise<TriageTask[]> {
    const { completedTasks, failures } = await runTriageTasks(actions, tasks)
    if (tasks.length > 1) setTriageFailures(failures)
    else failures.forEach(({ error }) => reportError(error))
    return completedTasks
  }

  async function triageChats(chats: Chat[], action: TriageAction): Promise<void> {
    const completedTasks = await runTasks(chats.map((chat) => ({ chat, action })))
    if (completedTasks.length === 0) return
    showToast({
      message: t(`triage.${action.type}`, { count: completedTasks.length }),
      action: { label: t('common:actions.undo'), onPress: () => void runTasks(completedTasks.map(getUndoTask)) }
    })
  }

  return (chats, action) => void triageChats(chats, action)
}
