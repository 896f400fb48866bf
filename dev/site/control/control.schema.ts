import * as z from 'zod'

const countSchema = z.number().int().nonnegative()

export const resetOptionsSchema = z
  .object({ chatCount: countSchema, messagesPerChat: countSchema, contactCount: countSchema, seed: countSchema })
  .partial()
export type ResetOptions = z.infer<typeof resetOptionsSchema>

export const faultSchema = z.object({
  method: z.string().toUpperCase().optional(),
  /** Matched against the path and query string. */
  pathSubstring: z.string().default(''),
  requestCount: countSchema,
  statusCode: z.number().optional(),
  delayMs: countSchema.optional(),
  shouldDropResponse: z.boolean().optional(),
  /** A string is sent unchanged, as HTML unless `headers` sets a type. Any other value is sent as JSON. */
  body: z.unknown().optional(),
  headers: z.record(z.string(), z.string()).default({})
})
export type Fault = z.infer<typeof faultSchema>
