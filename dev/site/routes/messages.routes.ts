import { Router } from 'express'
import * as z from 'zod'

import { CONTENT_KINDS } from '@/features/chat-search/schemas/chat-search.schema'
import { hasContent } from '@/features/chat-search/utils/chat-content'
import { sendMessageRequestSchema } from '@/features/messages/schemas/message.schema'
import { idSchema } from '@/lib/schemas'

import { authorizeUser } from '../http/authorization'
import { assertCapability } from '../http/capabilities'
import { getPage, pageQuerySchema } from '../http/pagination'
import { sortItems } from '../services/sorting'
import { getVisibleChat } from '../services/chats'
import { MESSAGE_ORDER } from '../services/message-indexes'
import { getChatMessage, getChatMessages } from '../services/messages'
import { sendMessage } from '../services/sending'
import type { Site } from '../site'

export const messagesQuerySchema = pageQuerySchema.extend({
  aroundMessageId: idSchema.optional(),
  content: z.enum(CONTENT_KINDS).optional()
})

export function createMessagesRouter(site: Site): Router {
  const router = Router()

  router.get('/chats/:id/messages', (request, response) => {
    const chat = getVisibleChat(site, authorizeUser(site, request), request.params.id)
    const { aroundMessageId, content, ...query } = messagesQuerySchema.parse(request.query)
    const messages = sortItems([...getChatMessages(site, chat.id)], MESSAGE_ORDER)
    if (content) {
      assertCapability(site, request, 'chat_search')
      const matches = messages.filter((message) => hasContent(message, content))
      return response.json({ ...getPage(matches, MESSAGE_ORDER, query), totalCount: matches.length })
    }

    const centerIndex = aroundMessageId ? messages.indexOf(getChatMessage(site, chat.id, aroundMessageId)) : 0
    return response.json(
      getPage(messages, MESSAGE_ORDER, query, Math.max(0, centerIndex - Math.floor(query.limit / 2)))
    )
  })

  router.post('/chats/:id/messages', (request, response) => {
    const user = authorizeUser(site, request)
    const storedMessage = site.state.messagesByClientId.get(request.body.clientMessageId)
    if (storedMessage) {
      // The author may have lost the chat since the first request, and still needs the confirmation.
      if (storedMessage.authorId !== user.id) getVisibleChat(site, user, storedMessage.chatId)
      return response.json(storedMessage)
    }

    if (request.body.mentionedUserIds !== undefined) assertCapability(site, request, 'mentions')
    if (request.body.type === 'location') assertCapability(site, request, 'locations')
    const chat = getVisibleChat(site, user, request.params.id)
    return response.status(201).json(sendMessage(site, user, chat, sendMessageRequestSchema.parse(request.body)))
  })

  return router
}
