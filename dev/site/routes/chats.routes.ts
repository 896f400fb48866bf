import { Router } from 'express'
import * as z from 'zod'

import { type Chat, CHAT_FILTERS, type ChatCounts } from '@/features/chats/schemas/chat.schema'
import { CHAT_FILTER_PREDICATES } from '@/features/chats/utils/chat-filters'
import { idSchema } from '@/lib/schemas'
import { TOPICS } from '@/types/topic'

import { authorizeUser } from '../http/authorization'
import { assertCapability } from '../http/capabilities'
import { paginateItems } from '../http/pagination'
import { CHAT_ORDER, getVisibleChat, getVisibleChats } from '../services/chats'
import { getChangePage } from '../services/revisions'
import { isChatVisible } from '../services/team'
import type { Site } from '../site'

export const chatsQuerySchema = z.object({
  filter: z.enum(CHAT_FILTERS).default('all'),
  topic: z.enum(TOPICS).optional(),
  assigneeId: idSchema.optional()
})

function countChats(chats: Chat[], userId: string): ChatCounts {
  const counters = Object.entries(CHAT_FILTER_PREDICATES).map(([filter, isInFilter]) => ({
    filter,
    isInFilter,
    count: 0
  }))
  const topics: Record<string, number> = {}
  for (const chat of chats) {
    for (const counter of counters) if (counter.isInFilter(chat, userId)) counter.count += 1
    if (chat.topic) topics[chat.topic] = (topics[chat.topic] ?? 0) + 1
  }
  return { ...Object.fromEntries(counters.map(({ filter, count }) => [filter, count])), topics }
}

export function createChatsRouter(site: Site): Router {
  const router = Router()

  router.get('/chats', (request, response) => {
    const user = authorizeUser(site, request)
    const { filter, topic, assigneeId } = chatsQuerySchema.parse(request.query)
    if (assigneeId !== undefined) assertCapability(site, request, 'workload')
    const isInFilter = CHAT_FILTER_PREDICATES[filter]
    const chats = getVisibleChats(site, user).filter(
      (chat) =>
        isInFilter(chat, user.id) &&
        (topic === undefined || chat.topic === topic) &&
        (assigneeId === undefined || chat.assigneeId === assigneeId)
    )
    response.json(paginateItems(chats, CHAT_ORDER, request.query))
  })

  router.get('/chats/counts', (request, response) => {
    const user = authorizeUser(site, request)
    response.json(countChats(getVisibleChats(site, user), user.id))
  })

  router.get('/chats/changes', (request, response) => {
    const user = authorizeUser(site, request)
    const { items, cursor, hasMore } = getChangePage(site, site.state.chats.values(), request.query)
    response.json({
      items: items.filter((chat) => isChatVisible(user, chat)),
      removals: items.filter((chat) => !isChatVisible(user, chat)).map(({ id, revision }) => ({ id, revision })),
      cursor,
      hasMore
    })
  })

  router.get('/chats/:id', (request, response) => {
    response.json(getVisibleChat(site, authorizeUser(site, request), request.params.id))
  })

  return router
}
