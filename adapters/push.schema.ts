import * as z from 'zod'

import { booleanSchema, createLenientArraySchema, createNullableSchema, idSchema, stringSchema } from '@/lib/schemas'

export const PUSH_SCOPES = ['mine', 'mine_and_unassigned', 'all'] as const
export type PushScope = (typeof PUSH_SCOPES)[number]

/** The body of `PUT /me/push`. */
export const pushRegistrationSchema = z.object({
  accountId: idSchema,
  accountLabel: z.string(),
  scope: z.enum(PUSH_SCOPES)
})
export type PushRegistration = z.infer<typeof pushRegistrationSchema>

/** The payload of the `push` event. */
export const pushPayloadSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  accountLabel: z.string(),
  /** Null in a test payload. */
  chatId: createNullableSchema(idSchema),
  title: z.string(),
  body: stringSchema
})
export type PushPayload = z.infer<typeof pushPayloadSchema>

/** The response of `GET /me/pushes`, oldest first. */
export const missedPushesSchema = z.object({
  items: createLenientArraySchema(pushPayloadSchema).default([]),
  cursor: idSchema,
  hasMore: booleanSchema.default(false)
})
export type MissedPushes = z.infer<typeof missedPushesSchema>
