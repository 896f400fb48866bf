import { useTranslation } from 'react-i18next'

import { useAccountClient } from '@/context/account-client-context'
import { useTeamMember } from '@/features/accounts/queries/use-queries'

/** Returns the name to show for a message's `authorId`. A message without an author was sent by an automation. */
export function useAuthorName(authorId: string | null): string {
  const { t } = useTranslation(['messages', 'common'])
  const { userId } = useAccountClient()
  const author = useTeamMember(authorId)

  if (authorId === null) return t('automation')
  if (authorId === userId) return t('common:you')
  return author?.name ?? t('teammate')
}
