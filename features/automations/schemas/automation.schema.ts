import * as z from 'zod'

import { booleanSchema, createNullableSchema, idSchema } from '@/lib/schemas'

export const AUTOMATION_TRIGGERS = [
  'new_chat',
  'keyword',
  'outside_hours',
  'no_reply',
  'chat_closed',
  'first_reply'
] as const
export type AutomationTrigger = (typeof AUTOMATION_TRIGGERS)[number]

export const AUTOMATION_ACTIONS = ['send_text', 'send_template', 'assign', 'set_topic', 'close_chat'] as const
export type AutomationAction = (typeof AUTOMATION_ACTIONS)[number]

/** The only action of the trigger `first_reply`. Both need the `assign_on_reply` capability. */
export const FIRST_REPLY_ACTION = 'assign_to_author'

/** `trigger` and `action` are plain strings, so a rule of an unknown kind is still listed and can be switched. */
export const automationSchema = z.object({
  id: idSchema,
  name: z.string(),
  trigger: z.string().toLowerCase(),
  /** The keyword, the opening hours as `09:00-18:00`, or the number of hours without a reply. */
  triggerValue: createNullableSchema(z.coerce.string()),
  action: z.string().toLowerCase(),
  /** The message text, the template ID, the user ID or the topic. */
  actionValue: createNullableSchema(z.coerce.string()),
  enabled: booleanSchema
})
export type Automation = z.infer<typeof automationSchema>

/** The body of `POST /automations`. `PATCH` takes any subset of it. */
export type AutomationInput = Omit<Automation, 'id'>

/** The fields that the form edits. */
export type AutomationRule = Omit<AutomationInput, 'enabled'>
