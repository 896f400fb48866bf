import { createHash, randomUUID } from 'node:crypto'

import * as z from 'zod'

export const clientRequestSchema = z.object({ clientRequestId: z.string().optional() })

/** Returns the ID for the record that `body` creates. It is the same whenever a user repeats a `clientRequestId`. */
export function getNewRecordId(userId: string, body: unknown): string {
  const { clientRequestId = randomUUID() } = clientRequestSchema.parse(body)
  return createHash('sha1').update(`${userId}:${clientRequestId}`).digest('hex')
}
