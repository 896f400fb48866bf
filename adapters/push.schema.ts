import * as z from 'zod'

import {
  booleanSchema,
  createEnumSchema,
  createLenientArraySchema,
  createNullableSchema,
  idSchema,
  numberSchema,
  stringSchema
} from '@/lib/schemas'

export const PUSH_SCOPES = ['mine', 'mine_and_unassigned', 'all'] as const
export type PushScope = (typeof PUSH_SCOPES)[number]

/** The body of `PUT /me/push`. */
export const pushRegistrationSchema = z.object({
  accountId: idSchema,
  accountLabel: z.string(),
  scope: z.enum(PUSH_SCOPES)
})
export type PushRegistration = z.infer<typeof pushRegistrationSchema>

const PUSH_KINDS = ['message', 'assignment', 'mention', 'send_failed', 'follow_up', 'deletion'] as const

/** The payload of the `push` event. */
export const pushPayloadSchema = z.object({
  id: idSchema,
  /** Only a `message` follows the scope, and is dismissed when its chat is read. */
  kind: createEnumSchema(PUSH_KINDS).catch('message'),
  accountId: idSchema,
  accountLabel: z.string(),
  /** Null in a test payload. */
  chatId: createNullableSchema(idSchema),
  title: z.string(),
  body: stringSchema,
  /** The message that a `send_failed` or `deletion` push is about. */
  messageId: createNullableSchema(idSchema).catch(null),
  errorCode: createNullableSchema(numberSchema).catch(null)
})
export type PushPayload = z.infer<typeof pushPayloadSchema>

/** The response of `GET /me/pushes`, oldest first. */
export const missedPushesSchema = z.object({
  items: createLenientArraySchema(pushPayloadSchema).default([]),
  cursor: idSchema,
  hasMore: booleanSchema.default(false)
})
export type MissedPushes = z.infer<typeof missedPushesSchema>
