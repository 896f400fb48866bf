import * as z from 'zod'

import { idSchema } from '@/lib/schemas'

import { localFileSchema } from './media.schema'

/** Where picked files go if their screen no longer exists. A form is not restored, so it has no destination. */
export const destinationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('draft'), chatId: idSchema }),
  z.object({ type: z.literal('library') })
])
export type Destination = z.infer<typeof destinationSchema>

/** Picked files that have yet to be checked and converted. */
export const selectionSchema = z.object({ destination: destinationSchema, originals: z.array(localFileSchema) })
export type Selection = z.infer<typeof selectionSchema>
