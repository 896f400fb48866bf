import * as z from 'zod'

import { idSchema, timestampSchema } from '@/lib/schemas'

export const deferredCloseSchema = z.object({
  chatId: idSchema,
  /** The time of the newest customer message that the user was shown. */
  shownInboundAt: timestampSchema.nullable(),
  /** The replies that the site must accept before the chat is closed. */
  pendingEntryIds: z.array(idSchema),
  /** The replies that the site has accepted, and that the messaging platform can still fail. */
  acceptedMessageIds: z.array(idSchema),
  /** By the site's clock. */
  requestedAt: timestampSchema,
  /** While `closing`, the site may or may not have applied the request. */
  stage: z.enum(['waiting', 'closing', 'closed']),
  isUndone: z.boolean()
})
export type DeferredClose = z.infer<typeof deferredCloseSchema>

export type CloseRequest = Omit<DeferredClose, 'requestedAt' | 'stage' | 'isUndone'>
