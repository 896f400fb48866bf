import type { TFunction } from 'i18next'

import { formatIdentifier } from '@/features/templates/utils/format-identifier'
import { isolateHandle } from '@/i18n/bidi'

import { activityActionSchema, type ActivityEvent } from '../schemas/activity-event.schema'

/** Returns the part of the event's sentence that follows the actor's name. */
export function describeActivity(event: ActivityEvent, t: TFunction<'activity-log'>): string {
  const action = activityActionSchema.safeParse(event.action).data
  if (action === undefined) {
    return `· ${[formatIdentifier(event.action), event.targetName].filter(Boolean).join(': ')}`
  }

  const target = isolateHandle(event.targetName ?? event.targetId ?? t('unknown'))
  const detail = event.detail ?? t('unknown')
  return t(`actions.${action}`, { target, detail: action === 'template_sent' ? formatIdentifier(detail) : detail })
}
