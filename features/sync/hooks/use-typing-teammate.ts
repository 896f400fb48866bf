import { useTranslation } from 'react-i18next'

import { useTeamMember } from '@/features/accounts/queries/use-queries'
import { getFirstName } from '@/lib/text/first-name'

import { useTypingUserId } from './use-sync'

interface TypingTeammate {
  /** Null for a user who is not in the loaded team. */
  fullName: string | null
  /** The name in "Sam is replying…". */
  shortName: string
}

/** Returns the teammate who is writing a reply in the chat, or null. */
export function useTypingTeammate(chatId: string): TypingTeammate | null {
  const { t } = useTranslation('messages')
  const userId = useTypingUserId(chatId)
  const fullName = useTeamMember(userId)?.name ?? null
  if (userId === null) return null
  return { fullName, shortName: fullName === null ? t('teammate') : getFirstName(fullName) }
}
