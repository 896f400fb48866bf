import * as z from 'zod'

import { createNullableSchema, idSchema, timestampSchema } from '@/lib/schemas'

export const activityActionSchema = z.enum([
  'chat_started',
  'chat_assigned',
  'chat_unassigned',
  'chat_closed',
  'chat_reopened',
  'topic_changed',
  'follow_up_set',
  'follow_up_cleared',
  'reply_sent',
  'template_sent',
  'note_added',
  'contact_created',
  'contact_updated',
  'contact_blocked',
  'contact_unblocked',
  'media_uploaded',
  'media_deleted',
  'automation_created',
  'automation_updated',
  'automation_enabled',
  'automation_disabled',
  'automation_deleted',
  'saved_reply_created',
  'saved_reply_updated',
  'saved_reply_deleted',
  'profile_updated',
  'device_paired',
  'device_removed'
])
export type ActivityAction = z.infer<typeof activityActionSchema>

export const activityEventSchema = z.object({
  id: idSchema,
  actorId: createNullableSchema(idSchema),
  actorName: z.string(),
  /** An `ActivityAction`, or any other text, which is shown as the site sent it. */
  action: z.string(),
  targetId: createNullableSchema(idSchema),
  targetName: createNullableSchema(z.string()),
  /** The assignee's name for `chat_assigned`, the template's name for `template_sent`. */
  detail: createNullableSchema(z.string()),
  /** The chat that the event's row opens. */
  chatId: createNullableSchema(idSchema),
  at: timestampSchema
})
export type ActivityEvent = z.infer<typeof activityEventSchema>
