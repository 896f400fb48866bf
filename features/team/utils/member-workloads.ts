import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { AssigneeWorkload } from '@/features/chats/schemas/workload.schema'

export interface MemberWorkload extends AssigneeWorkload {
  userId: string
  /** Undefined for a user who has left the team but still has open chats. */
  member: TeamMember | undefined
}

/** A site may omit an assignee who has no open chat. */
export function getAssigneeWorkload(items: AssigneeWorkload[], userId: string | null): AssigneeWorkload {
  const emptyWorkload = { userId, openCount: 0, waitingCount: 0, oldestWaitingAt: null, responseSeconds: null }
  return items.find((item) => item.userId === userId) ?? emptyWorkload
}

/** Returns one item per person, with the most waiting chats first and then the most open ones. */
export function listMemberWorkloads(items: AssigneeWorkload[], team: TeamMember[]): MemberWorkload[] {
  const assigneeIds = items.flatMap(({ userId, openCount }) => (userId !== null && openCount > 0 ? userId : []))
  return [...new Set([...team.map(({ id }) => id), ...assigneeIds])]
    .map((userId) => ({ ...getAssigneeWorkload(items, userId), userId, member: team.find(({ id }) => id === userId) }))
    .sort((first, second) => second.waitingCount - first.waitingCount || second.openCount - first.openCount)
}
