import * as z from 'zod'

import { mediaSchema, type Media } from '@/features/media/schemas/media.schema'
import { renderedTemplateSchema, templateParametersSchema } from '@/features/templates/schemas/template.schema'
import { locationSchema } from '@/lib/location'
import {
  booleanSchema,
  createArraySchema,
  createEnumSchema,
  createFallbackSchema,
  createLenientArraySchema,
  createLenientNullableSchema,
  createNullableSchema,
  createPageSchema,
  idSchema,
  numberSchema,
  stringSchema,
  timestampSchema
} from '@/lib/schemas'

import { removeDeletedContent } from '../utils/message-edits'
import { contactCardSchema, formReplySchema, orderSchema, referralSchema } from './content.schema'

export const MAX_TEXT_LENGTH = 4096
export const MAX_CAPTION_LENGTH = 1024

const SENDABLE_TYPES = ['text', 'image', 'video', 'file', 'audio', 'template', 'reaction', 'note', 'location'] as const

const messageTypeSchema = createEnumSchema([
  ...SENDABLE_TYPES,
  'contact',
  'sticker',
  'order',
  'form_reply',
  'event',
  'unknown'
]).catch('unknown')
export type MessageType = z.infer<typeof messageTypeSchema>

/** A voice note that the customer has played counts as read. */
const messageStatusSchema = createEnumSchema(['pending', 'sent', 'failed', 'delivered', 'read', 'played']).transform(
  (status) => (status === 'played' ? 'read' : status)
)
export type MessageStatus = z.infer<typeof messageStatusSchema>

const directionSchema = createEnumSchema(['in', 'out'])
const errorCodeSchema = createLenientNullableSchema(numberSchema)

const reactionSchema = z.object({ direction: directionSchema, emoji: z.string().min(1) })
export type Reaction = z.infer<typeof reactionSchema>

/** The fields that a chat row needs of its last message. Content that a site sends for a deleted one is discarded. */
export const messagePreviewSchema = z
  .object({
    id: idSchema,
    direction: directionSchema,
    type: messageTypeSchema,
    body: createNullableSchema(stringSchema),
    status: messageStatusSchema.catch('sent'),
    authorId: createNullableSchema(idSchema),
    editedAt: createLenientNullableSchema(timestampSchema),
    deletedAt: createLenientNullableSchema(timestampSchema)
  })
  .overwrite(removeDeletedContent)
export type MessagePreview = z.infer<typeof messagePreviewSchema>

export const quotedMessageSchema = messagePreviewSchema.extend({ media: createLenientNullableSchema(mediaSchema) })
export type QuotedMessage = z.infer<typeof quotedMessageSchema>

export const mentionedUserIdsSchema = createFallbackSchema(createArraySchema(idSchema), [])

const chatEventSchema = z.object({
  kind: createEnumSchema(['assigned', 'closed', 'reopened', 'number_changed']),
  /** Null if no user caused the event. */
  actorId: createNullableSchema(idSchema),
  /** The new assignee. Null if the chat became unassigned, and for the other kinds. */
  targetUserId: createNullableSchema(idSchema),
  /** The customer's number before a `number_changed` event. */
  previousPhone: stringSchema.nullish().catch(null)
})
export type ChatEvent = z.infer<typeof chatEventSchema>

/** An invalid nested record parses as null, so the message still has a bubble. */
const messageFieldsSchema = quotedMessageSchema.extend({
  chatId: idSchema,
  createdAt: timestampSchema,
  /** It serves as a list key, so an empty one parses as null. */
  clientMessageId: createLenientNullableSchema(z.string().min(1)),
  errorCode: errorCodeSchema,
  mediaId: createNullableSchema(idSchema),
  replyToId: createNullableSchema(idSchema),
  replyTo: createLenientNullableSchema(quotedMessageSchema),
  reactionEmoji: createNullableSchema(z.string()),
  mentionedUserIds: mentionedUserIdsSchema,
  event: createLenientNullableSchema(chatEventSchema),
  reactions: createFallbackSchema(createLenientArraySchema(reactionSchema, { shouldReportDrops: false }), []),
  template: createLenientNullableSchema(renderedTemplateSchema),
  location: createLenientNullableSchema(locationSchema),
  /** The only contact of a site that sends no `contactCards`. Read both with `getContactCards`. */
  contactCard: createLenientNullableSchema(contactCardSchema),
  contactCards: createFallbackSchema(createLenientArraySchema(contactCardSchema, { shouldReportDrops: false }), []),
  order: createLenientNullableSchema(orderSchema),
  formReply: createLenientNullableSchema(formReplySchema),
  referral: createLenientNullableSchema(referralSchema),
  isForwarded: createFallbackSchema(booleanSchema, false)
})
export type Message = z.infer<typeof messageFieldsSchema>

/** Sets `chatId` on each file of `message`, so that its download is stored with that chat. */
function assignFilesToChat(message: Message): Message {
  const { chatId, media, replyTo, referral } = message
  if (!media && !replyTo?.media && !referral?.media) return message

  function assignFile<Owner extends { media: Media | null }>(owner: Owner): Owner {
    return owner.media ? { ...owner, media: { ...owner.media, chatId } } : owner
  }

  return assignFile({ ...message, replyTo: replyTo && assignFile(replyTo), referral: referral && assignFile(referral) })
}

export const messageSchema = messageFieldsSchema.overwrite(assignFilesToChat)

/** The latest version of an edited or deleted message. A deleted one keeps `mediaId`, which identifies its download. */
export type MessageEdit = Pick<Message, 'id' | 'body' | 'mediaId' | 'editedAt' | 'deletedAt'>

export const messagePageSchema = createPageSchema(messageSchema).extend({
  previousCursor: createNullableSchema(idSchema)
})
export type MessagePage = z.infer<typeof messagePageSchema>

/** The body of `POST /chats/:id/messages`, without its `clientMessageId`. */
export const messageContentSchema = z.object({
  type: createEnumSchema(SENDABLE_TYPES),
  body: z.string().nullish(),
  mediaId: idSchema.nullish(),
  replyToId: idSchema.nullish(),
  reactionEmoji: z.string().nullish(),
  /** Only for a note, on a site with the `mentions` capability. */
  mentionedUserIds: z.array(idSchema).optional(),
  /** Only for a message of type `location`, on a site with the `locations` capability. */
  location: locationSchema.nullish(),
  template: templateParametersSchema.nullish()
})
export type MessageContent = z.infer<typeof messageContentSchema>

export const sendMessageRequestSchema = messageContentSchema.extend({ clientMessageId: z.string().min(1) })
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>

/** The payload of the `message.status` event. */
export const statusUpdateSchema = z.object({
  chatId: idSchema,
  messageId: idSchema,
  clientMessageId: createNullableSchema(idSchema),
  status: messageStatusSchema,
  errorCode: errorCodeSchema
})
export type StatusUpdate = z.infer<typeof statusUpdateSchema>
