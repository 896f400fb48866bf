import { useTranslation } from 'react-i18next'

import { useTeam } from '@/features/accounts/queries/use-queries'
import { useTemplates } from '@/features/templates/queries/use-queries'
import { formatIdentifier } from '@/features/templates/utils/format-identifier'
import { useFormatter } from '@/hooks/use-formatter'
import { TOPICS } from '@/types/topic'

import type { AutomationRule } from '../schemas/automation.schema'
import { formatHourCount } from '../utils/hour-count'
import { parseOpeningHours } from '../utils/opening-hours'

/** Returns the rule's "When" sentence. */
export function useTriggerText({ trigger, triggerValue }: AutomationRule): string {
  const { t } = useTranslation('automations')
  const { formatTime } = useFormatter()
  const value = triggerValue ?? ''

  switch (trigger) {
    case 'new_chat':
    case 'chat_closed':
    case 'first_reply':
      return t(`triggers.${trigger}`)
    case 'keyword':
      return t('sentences.keyword', { keyword: value })
    case 'outside_hours': {
      const hours = parseOpeningHours(value)
      if (!hours) return t('triggers.outside_hours')
      return t('sentences.outside_hours', { opensAt: formatTime(hours.opensAt), closesAt: formatTime(hours.closesAt) })
    }
    case 'no_reply':
      return Number(value) > 0
        ? t('sentences.no_reply', { duration: formatHourCount(Number(value), t) })
        : t('triggers.no_reply')
    default:
      return formatIdentifier(trigger)
  }
}

/** Returns the rule's "Then" sentence; a general one while its template or team member is not known. */
export function useActionText({ action, actionValue }: AutomationRule): string {
  const { t } = useTranslation(['automations', 'common'])
  const template = useTemplates().data?.find(({ id }) => id === actionValue)
  const member = useTeam().data?.find(({ id }) => id === actionValue)
  const topic = TOPICS.find((candidate) => candidate === actionValue) ?? 'other'

  switch (action) {
    case 'send_text':
      return t('sentences.send_text', { text: (actionValue ?? '').replace(/\s+/g, ' ') })
    case 'send_template':
      return template
        ? t('sentences.send_template', { name: formatIdentifier(template.name) })
        : t('actions.send_template')
    case 'assign':
      return member ? t('sentences.assign', { name: member.name }) : t('actions.assign')
    case 'set_topic':
      return t('sentences.set_topic', { topic: t(`common:topics.${topic}`) })
    case 'close_chat':
    case 'assign_to_author':
      return t(`actions.${action}`)
    default:
      return formatIdentifier(action)
  }
}
