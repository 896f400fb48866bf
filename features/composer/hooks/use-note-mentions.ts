import { useAccountClient } from '@/context/account-client-context'
import { useTeam } from '@/features/accounts/queries/use-queries'
import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import { findMentionedMembers } from '@/features/messages/utils/mentions'
import { useCapability } from '@/hooks/use-capability'
import { canViewChat } from '@/lib/permissions'

interface NoteMentions {
  mentionedUserIds: string[]
  /** The first teammate whom the note names but who cannot see the chat. */
  memberWithoutAccess: TeamMember | undefined
}

/** Derives the mentions from the note's `text`, so deleting a name or restoring a draft needs no other state. */
export function useNoteMentions(text: string, assigneeId: string | null): NoteMentions {
  const { userId } = useAccountClient()
  const canMention = useCapability('mentions')
  const team = useTeam().data ?? []
  const members = canMention ? findMentionedMembers(text, team).filter(({ id }) => id !== userId) : []

  function hasAccess({ id, role }: TeamMember): boolean {
    return canViewChat({ userId: id, role }, assigneeId)
  }

  return {
    mentionedUserIds: members.filter(hasAccess).map(({ id }) => id),
    memberWithoutAccess: members.find((member) => !hasAccess(member))
  }
}
