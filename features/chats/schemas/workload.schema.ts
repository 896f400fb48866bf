import * as z from 'zod'

import {
  createLenientArraySchema,
  createLenientNullableSchema,
  createNullableSchema,
  idSchema,
  numberSchema,
  timestampSchema
} from '@/lib/schemas'

import { chatSchema } from './chat.schema'

const assigneeWorkloadSchema = z.object({
  /** Null for the unassigned chats. */
  userId: createNullableSchema(idSchema),
  openCount: numberSchema,
  waitingCount: numberSchema,
  oldestWaitingAt: createNullableSchema(timestampSchema),
  /** The mean wait that the user's replies ended today; null without such a reply. */
  responseSeconds: createNullableSchema(numberSchema)
})
export type AssigneeWorkload = z.infer<typeof assigneeWorkloadSchema>

/** The response of `GET /team/workload`. Every field but `items` describes the whole team. */
export const workloadSchema = z.object({
  items: createLenientArraySchema(assigneeWorkloadSchema),
  responseSeconds: createNullableSchema(numberSchema),
  /** The number of waiting chats whose reply window ends within an hour. */
  expiringCount: numberSchema.default(0),
  longestWaitingChat: createLenientNullableSchema(chatSchema.pick({ id: true, contact: true }))
})
export type Workload = z.infer<typeof workloadSchema>
