import * as z from 'zod'

import { idSchema } from '@/lib/schemas'

export const savedReplySchema = z.object({ id: idSchema, shortcut: z.string().min(1), text: z.string().min(1) })
export type SavedReply = z.infer<typeof savedReplySchema>

/** The body of `POST /saved-replies`. `PATCH` takes any subset of it. */
export type SavedReplyInput = Omit<SavedReply, 'id'>
