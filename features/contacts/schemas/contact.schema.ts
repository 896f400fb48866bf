import * as z from 'zod'

import { allowMissing, idSchema } from '@/lib/schemas'

export const contactSchema = z.object({
  id: idSchema,
  name: allowMissing(z.string()),
  /** E.164. Null only for a contact that has a `username`. */
  phone: allowMissing(z.string()),
  username: allowMissing(z.string()),
  lastChatId: allowMissing(idSchema)
})
export type Contact = z.infer<typeof contactSchema>
