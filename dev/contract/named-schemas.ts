import * as z from 'zod'

import { pushPayloadSchema } from '@/adapters/push.schema'
import { roleSchema, teamMemberSchema } from '@/features/accounts/schemas/team.schema'
import { activityEventSchema } from '@/features/activity-log/schemas/activity-event.schema'
import { automationSchema } from '@/features/automations/schemas/automation.schema'
import { businessProfileSchema } from '@/features/business-profile/schemas/business-profile.schema'
import { chatAssignmentSchema, chatSchema } from '@/features/chats/schemas/chat.schema'
import { contactSchema } from '@/features/contacts/schemas/contact.schema'
import { libraryItemSchema, mediaSchema } from '@/features/media/schemas/media.schema'
import { messageSchema, statusUpdateSchema } from '@/features/messages/schemas/message.schema'
import { savedReplySchema } from '@/features/saved-replies/schemas/saved-reply.schema'
import { chatUpdatedEventSchema, newMessageEventSchema, typingEventSchema } from '@/features/sync/schemas/event.schema'
import { templateSchema } from '@/features/templates/schemas/template.schema'
import { timestampSchema } from '@/lib/schemas'

export const errorSchema = z.object({ code: z.union([z.string(), z.int()]), message: z.string() })

/** The schemas that the OpenAPI document defines once, under `components`. Every other schema is inlined. */
export const NAMED_SCHEMAS: Record<string, z.ZodType> = {
  ActivityEvent: activityEventSchema,
  Automation: automationSchema,
  BusinessProfile: businessProfileSchema,
  Chat: chatSchema,
  Contact: contactSchema,
  Error: errorSchema,
  LibraryItem: libraryItemSchema,
  Media: mediaSchema,
  Message: messageSchema,
  Push: pushPayloadSchema,
  Role: roleSchema,
  SavedReply: savedReplySchema,
  TeamMember: teamMemberSchema,
  Template: templateSchema,
  Timestamp: timestampSchema,
  'SocketEvent.chat.assigned': chatAssignmentSchema,
  'SocketEvent.chat.typing': typingEventSchema,
  'SocketEvent.chat.updated': chatUpdatedEventSchema,
  'SocketEvent.message.new': newMessageEventSchema,
  'SocketEvent.message.status': statusUpdateSchema,
  'SocketEvent.message.updated': newMessageEventSchema
}
