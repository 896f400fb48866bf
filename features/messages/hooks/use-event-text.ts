import { useTranslation } from 'react-i18next'

import { useAccountClient } from '@/context/account-client-context'
import { useTeamMember } from '@/features/accounts/queries/use-queries'
import { formatPhoneNumber } from '@/features/contacts/utils/phone-number'
import { getFirstName } from '@/lib/text/first-name'
import { isolateDigitGroups } from '@/lib/text/text-direction'

import type { ChatEvent, Message } from '../schemas/message.schema'

/** A verb agrees with its subject in most languages, so each kind of actor has its own sentences. */
function getActorKey({ actorId }: ChatEvent, userId: string): 'site' | 'you' | 'teammate' {
  if (actorId === null) return 'site'
  return actorId === userId ? 'you' : 'teammate'
}

/** Returns the sentence for an `event` message; its `body` if the app does not know the event's kind. */
export function useEventText({ event, body }: Pick<Message, 'event' | 'body'>): string {
  const { t } = useTranslation('messages')
  const { userId } = useAccountClient()
  const actor = useTeamMember(event?.actorId ?? null)
  const target = useTeamMember(event?.targetUserId ?? null)
  if (event === null) return body || t('types.event')

  const { kind, actorId, targetUserId, previousPhone } = event
  const actorKey = getActorKey(event, userId)
  const names = {
    actor: actor ? getFirstName(actor.name) : t('teammate'),
    target: target ? getFirstName(target.name) : t('teammate')
  }
  switch (kind) {
    case 'number_changed':
      if (!previousPhone) return t('events.numberChanged')
      return t('events.numberChangedFrom', { phone: isolateDigitGroups(formatPhoneNumber(previousPhone)) })
    case 'closed':
    case 'reopened':
      return t(`events.${actorKey}.${kind}`, names)
    case 'assigned':
      if (targetUserId === null) return t(`events.${actorKey}.unassigned`, names)
      if (targetUserId === userId) return t(`events.${actorKey}.assignedToYou`, names)
      return t(targetUserId === actorId ? 'events.teammate.assignedToSelf' : `events.${actorKey}.assigned`, names)
  }
}
