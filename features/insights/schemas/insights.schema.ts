import * as z from 'zod'

import { createEnumSchema, createLenientArraySchema, createNullableSchema, createNumberSchema } from '@/lib/schemas'
import { TOPICS } from '@/types/topic'

const countSchema = createNumberSchema(z.number().nonnegative())

export const metricsSchema = z.object({
  chatCount: countSchema,
  /** The mean time to the team's first reply. Null when no chat was answered. */
  responseSeconds: createNullableSchema(createNumberSchema(z.number().nonnegative()))
})
export type Metrics = z.infer<typeof metricsSchema>

const dailyMetricsSchema = metricsSchema.extend({
  date: z.iso.date(),
  /** The number of chats that `responseSeconds` is the mean of. */
  answeredChatCount: countSchema.nullish().catch(null)
})
export type DailyMetrics = z.infer<typeof dailyMetricsSchema>

const topicVolumeSchema = z.object({ topic: createEnumSchema(TOPICS).catch('other'), chatCount: countSchema })
export type TopicVolume = z.infer<typeof topicVolumeSchema>

/** The response of `GET /insights`. `days` is oldest first and ends today in the requested time zone. */
export const insightsSchema = z.object({
  current: metricsSchema,
  previous: createNullableSchema(metricsSchema),
  days: createLenientArraySchema(dailyMetricsSchema),
  topics: createLenientArraySchema(topicVolumeSchema)
})
export type Insights = z.infer<typeof insightsSchema>

export interface ComparableInsights extends Insights {
  /** The chats of the last day of `previous`, which corresponds to today. Null if the site has not reported that day. */
  previousLastDayChatCount: number | null
}
