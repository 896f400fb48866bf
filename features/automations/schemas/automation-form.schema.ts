import { millisecondsInHour } from 'date-fns/constants'
import * as z from 'zod'

import { REPLY_WINDOW_MS } from '@/features/chats/utils/reply-window'
import { MAX_TEXT_LENGTH } from '@/features/messages/schemas/message.schema'
import { countCharacters } from '@/lib/text/text-length'

import { DEFAULT_OPENING_HOURS, parseOpeningHours, serializeOpeningHours } from '../utils/opening-hours'
import { AUTOMATION_ACTIONS, AUTOMATION_TRIGGERS, type AutomationRule, FIRST_REPLY_ACTION } from './automation.schema'

export const MAX_NAME_LENGTH = 60
export const MAX_KEYWORD_LENGTH = 60

const triggerSchema = z.enum(AUTOMATION_TRIGGERS)
const actionSchema = z.enum(AUTOMATION_ACTIONS)

/** Each kind has its own value, so choosing another kind and returning loses no input. */
const formValuesSchema = z.object({
  name: z.string().trim(),
  trigger: triggerSchema,
  triggerValues: z.record(triggerSchema, z.string().trim()),
  action: actionSchema,
  actionValues: z.record(actionSchema, z.string().trim())
})
export type AutomationFormValues = z.infer<typeof formValuesSchema>

/** The validation messages; each is a translation key. */
export type AutomationFormError = 'required' | 'tooLong' | 'notChosen' | 'equalTimes' | 'outsideWindow'

export const NEW_AUTOMATION_VALUES: AutomationFormValues = {
  name: '',
  trigger: 'new_chat',
  triggerValues: {
    new_chat: '',
    keyword: '',
    outside_hours: serializeOpeningHours(DEFAULT_OPENING_HOURS),
    no_reply: '4',
    chat_closed: '',
    first_reply: ''
  },
  action: 'send_text',
  actionValues: { send_text: '', send_template: '', assign: '', set_topic: '', close_chat: '' }
}

function validateText(text: string, maxLength: number): AutomationFormError | null {
  if (text === '') return 'required'
  return countCharacters(text) > maxLength ? 'tooLong' : null
}

function validateTriggerValue({ trigger, triggerValues }: AutomationFormValues): AutomationFormError | null {
  const value = triggerValues[trigger]
  if (trigger === 'keyword') return validateText(value, MAX_KEYWORD_LENGTH)
  if (trigger === 'no_reply') return Number(value) > 0 ? null : 'notChosen'
  if (trigger !== 'outside_hours') return null
  const hours = parseOpeningHours(value)
  return hours && hours.opensAt.getTime() !== hours.closesAt.getTime() ? null : 'equalTimes'
}

/** Text cannot be sent once the customer has been silent for the whole reply window. */
function validateAction({ trigger, triggerValues, action }: AutomationFormValues): AutomationFormError | null {
  const isWindowExpired =
    trigger === 'no_reply' && Number(triggerValues.no_reply) * millisecondsInHour >= REPLY_WINDOW_MS
  return isWindowExpired && action === 'send_text' ? 'outsideWindow' : null
}

function validateActionValue({ trigger, action, actionValues }: AutomationFormValues): AutomationFormError | null {
  if (trigger === 'first_reply') return null
  if (action === 'send_text') return validateText(actionValues.send_text, MAX_TEXT_LENGTH)
  return action !== 'close_chat' && actionValues[action] === '' ? 'notChosen' : null
}

export const automationFormSchema = formValuesSchema
  .superRefine((values, context) => {
    const results = [
      { path: ['name'], message: validateText(values.name, MAX_NAME_LENGTH) },
      { path: ['triggerValues', values.trigger], message: validateTriggerValue(values) },
      { path: ['action'], message: validateAction(values) },
      { path: ['actionValues', values.action], message: validateActionValue(values) }
    ]
    for (const { path, message } of results) {
      if (message !== null) context.addIssue({ code: 'custom', path, message })
    }
  })
  .transform(({ name, trigger, triggerValues, action, actionValues }): AutomationRule => ({
    name,
    trigger,
    triggerValue: triggerValues[trigger] || null,
    ...(trigger === 'first_reply'
      ? { action: FIRST_REPLY_ACTION, actionValue: null }
      : { action, actionValue: actionValues[action] || null })
  }))

/** Returns null for a rule with an unknown trigger, action or opening hours format. */
export function getAutomationFormValues(rule: AutomationRule): AutomationFormValues | null {
  if (rule.trigger === 'first_reply') {
    return rule.action === FIRST_REPLY_ACTION
      ? { ...NEW_AUTOMATION_VALUES, name: rule.name, trigger: rule.trigger }
      : null
  }
  if (rule.trigger === 'outside_hours' && parseOpeningHours(rule.triggerValue ?? '') === null) return null
  const result = formValuesSchema.safeParse({
    ...rule,
    triggerValues: { ...NEW_AUTOMATION_VALUES.triggerValues, [rule.trigger]: rule.triggerValue ?? '' },
    actionValues: { ...NEW_AUTOMATION_VALUES.actionValues, [rule.action]: rule.actionValue ?? '' }
  })
  return result.data ?? null
}
