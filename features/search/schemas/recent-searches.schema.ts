import * as z from 'zod'

import { contactSchema } from '@/features/contacts/schemas/contact.schema'

/** Stored on the device for each account, most recent first. */
export const recentSearchesSchema = z.object({ queries: z.array(z.string()), contacts: z.array(contactSchema) })
export type RecentSearches = z.infer<typeof recentSearchesSchema>
