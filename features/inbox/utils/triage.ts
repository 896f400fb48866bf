import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { ChatActions } from '@/features/chats/store/chat-actions'

export type TriageAction =
  { type: 'close' | 'reopen' | 'markRead' | 'markUnread' } | { type: 'assign'; assigneeId: string | null }

export interface TriageTask {
  chat: Chat
  action: TriageAction
}

export interface TriageFailure extends TriageTask {
  error: unknown
}

/** Returns the task that restores what `chat` was before `action`. */
export function getUndoTask({ chat, action }: TriageTask): TriageTask {
  switch (action.type) {
    case 'assign':
      return { chat, action: { type: 'assign', assigneeId: chat.assigneeId } }
    case 'close':
    case 'reopen':
      return { chat, action: { type: chat.status === 'open' ? 'reopen' : 'close' } }
    case 'markRead':
    case 'markUnread':
      return { chat, action: { type: chat.unreadCount > 0 ? 'markUnread' : 'markRead' } }
  }
}

async function runTask(actions: ChatActions, { chat, action }: TriageTask): Promise<void> {
  switch (action.type) {
    case 'assign':
      return actions.updateChat(chat.id, { assigneeId: action.assigneeId })
    case 'close':
      return actions.updateChat(chat.id, { status: 'closed' })
    case 'reopen':
      return actions.updateChat(chat.id, { status: 'open' })
    case 'markUnread':
      return actions.markUnread(chat.id)
    case 'markRead':
      if (chat.lastMessage) await actions.markRead(chat.id, chat.lastMessage.id)
  }
}

/** Runs every task, also when some fail. */
export async function runTriageTasks(
  actions: ChatActions,
  tasks: TriageTask[]
): Promise<{ completedTasks: TriageTask[]; failures: TriageFailure[] }> {
  const completedTasks: TriageTask[] = []
  const failures: TriageFailure[] = []
  await Promise.all(
    tasks.map((task) =>
      runTask(actions, task).then(
        () => completedTasks.push(task),
        (error: unknown) => failures.push({ ...task, error })
      )
    )
  )
  return { completedTasks, failures }
}
