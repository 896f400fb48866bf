import { millisecondsInDay } from 'date-fns/constants'
import { Router } from 'express'
import * as z from 'zod'

import { MAX_DAY_COUNT } from '@/features/insights/api/insights.api'
import type { DailyMetrics, Insights, Metrics, TopicVolume } from '@/features/insights/schemas/insights.schema'

import { authorizeUser } from '../http/authorization'
import { getSiteTimeMs } from '../services/clock'
import type { Site } from '../site'

const EMPTY_METRICS: Metrics = { chatCount: 0, responseSeconds: null }

export const insightsQuerySchema = z.object({
  dayCount: z.coerce.number().int().min(1).max(MAX_DAY_COUNT),
  timeZone: z.string().default('UTC')
})

function sumChatCounts(items: { chatCount: number }[]): number {
  return items.reduce((sum, { chatCount }) => sum + chatCount, 0)
}

function aggregateMetrics(days: Metrics[]): Metrics {
  const answeredCount = sumChatCounts(days.filter(({ responseSeconds }) => responseSeconds !== null))
  const totalSeconds = days.reduce((sum, day) => sum + day.chatCount * (day.responseSeconds ?? 0), 0)
  return {
    chatCount: sumChatCounts(days),
    responseSeconds: answeredCount === 0 ? null : Math.round(totalSeconds / answeredCount)
  }
}

function getDays(site: Site, dayCount: number, timeZone: string): DailyMetrics[] {
  // The Swedish locale formats a date as YYYY-MM-DD.
  const todayMs = Date.parse(new Date(getSiteTimeMs(site)).toLocaleDateString('sv', { timeZone }))
  return Array.from({ length: dayCount }, (_, daysAgo) => {
    const metrics = site.state.dailyMetrics[daysAgo] ?? EMPTY_METRICS
    return {
      date: new Date(todayMs - daysAgo * millisecondsInDay).toISOString().slice(0, 'YYYY-MM-DD'.length),
      ...metrics,
      answeredChatCount: metrics.responseSeconds === null ? 0 : metrics.chatCount
    }
  }).reverse()
}

function getTopicVolumes(site: Site, chatCount: number): TopicVolume[] {
  const volumes = site.fixture.topicShares.map(([topic, share]) => ({
    topic,
    chatCount: Math.floor(chatCount * share)
  }))
  return [...volumes, { topic: 'other', chatCount: chatCount - sumChatCounts(volumes) }]
}

export function createInsightsRouter(site: Site): Router {
  return Router().get('/insights', (request, response) => {
    authorizeUser(site, request, 'viewInsights')
    const { dayCount, timeZone } = insightsQuerySchema.parse(request.query)
    const days = getDays(site, dayCount, timeZone)
    const current = aggregateMetrics(days)
    const previous = aggregateMetrics(site.state.dailyMetrics.slice(dayCount, 2 * dayCount))
    response.json({ current, previous, days, topics: getTopicVolumes(site, current.chatCount) } satisfies Insights)
  })
}
