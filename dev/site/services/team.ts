import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import { canViewChat } from '@/lib/permissions'

import { requireRecord } from '../http/site-error'
import type { Site } from '../site'

export function getTeamMember(site: Site, userId: string): TeamMember {
  const member = site.state.team.find(({ id }) => id === userId)
  return requireRecord(member, userId)
}

export function isChatVisible(user: TeamMember, chat: { assigneeId: string | null }): boolean {
  return canViewChat({ userId: user.id, role: user.role }, chat.assigneeId)
}
