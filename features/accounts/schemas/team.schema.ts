import * as z from 'zod'

import { siteDeclarationSchema } from '@/lib/network/site-profile'
import { ROLES } from '@/lib/permissions'
import { createArraySchema, createNullableSchema, idSchema } from '@/lib/schemas'

/** An unknown role gets the fewest permissions. */
export const roleSchema = z.string().toLowerCase().pipe(z.enum(ROLES).catch('support'))

export const teamMemberSchema = z.object({ id: idSchema, name: z.string(), role: roleSchema })
export type TeamMember = z.infer<typeof teamMemberSchema>

export const currentUserSchema = siteDeclarationSchema.extend({
  name: z.string(),
  role: roleSchema,
  siteName: createNullableSchema(z.string()),
  acceptedAudioTypes: createArraySchema(z.string()).default([])
})
export type CurrentUser = z.infer<typeof currentUserSchema>
