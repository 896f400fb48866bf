import { type Request, Router } from 'express'

import { CACHE_BUSTING_PARAMETER } from '@/lib/network/http'

import type { Site } from '../site'
import { recordUnknownRequest } from './capabilities'
import { SiteError } from './site-error'

type BaseRoute = [method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string, ...fieldNames: string[]]

const PAGE_FIELDS = ['cursor', 'limit']
const AUTOMATION_FIELDS = ['name', 'trigger', 'triggerValue', 'action', 'actionValue', 'enabled']
const MESSAGE_FIELDS = ['clientMessageId', 'type', 'body', 'mediaId', 'replyToId', 'reactionEmoji', 'template']

/** Every request of the base contract, with its query parameters and body fields. Sites rely on it: never extend it. */
const BASE_ROUTES: BaseRoute[] = [
  ['post', '/pair', 'pairingCode'],
  ['get', '/me'],
  ['delete', '/me/device'],
  ['put', '/me/push', 'accountId', 'accountLabel', 'scope'],
  ['delete', '/me/push'],
  ['get', '/me/pushes', ...PAGE_FIELDS],
  ['post', '/me/pushes/test'],
  ['get', '/team', ...PAGE_FIELDS],
  ['get', '/chats', 'filter', 'topic', ...PAGE_FIELDS],
  ['get', '/chats/counts'],
  ['get', '/chats/changes', ...PAGE_FIELDS],
  ['get', '/chats/:id'],
  ['post', '/chats', 'contactId'],
  ['patch', '/chats/:id', 'status', 'assigneeId', 'followUpAt', 'topic'],
  ['post', '/chats/:id/read', 'lastMessageId'],
  ['post', '/chats/:id/unread'],
  ['get', '/chats/:id/messages', 'aroundMessageId', ...PAGE_FIELDS],
  ['post', '/chats/:id/messages', ...MESSAGE_FIELDS],
  ['get', '/templates', ...PAGE_FIELDS],
  ['get', '/contacts', 'query', 'startLetter', ...PAGE_FIELDS],
  ['get', '/contacts/:id'],
  ['post', '/contacts', 'name', 'phone'],
  ['patch', '/contacts/:id', 'name'],
  ['get', '/search', 'query', 'kind', ...PAGE_FIELDS],
  ['get', '/media', 'type', ...PAGE_FIELDS],
  ['post', '/media', 'clientUploadId', 'fileName', 'width', 'height', 'durationMs'],
  ['get', '/media/:id/content'],
  ['delete', '/media/:id'],
  ['get', '/saved-replies', ...PAGE_FIELDS],
  ['post', '/saved-replies', 'shortcut', 'text'],
  ['patch', '/saved-replies/:id', 'shortcut', 'text'],
  ['delete', '/saved-replies/:id'],
  ['get', '/automations', ...PAGE_FIELDS],
  ['post', '/automations', ...AUTOMATION_FIELDS],
  ['patch', '/automations/:id', ...AUTOMATION_FIELDS],
  ['delete', '/automations/:id'],
  ['get', '/business-profile'],
  ['put', '/business-profile', 'about', 'description', 'email', 'websites', 'photoMediaId'],
  ['get', '/activity', 'actorId', ...PAGE_FIELDS],
  ['get', '/insights', 'dayCount', 'timeZone']
]

function recordUnknownFields(site: Site, request: Request, knownNames: string[]): void {
  for (const name of Object.keys({ ...request.query, ...request.body })) {
    const isKnown = name === CACHE_BUSTING_PARAMETER || knownNames.includes(name)
    if (!isKnown) recordUnknownRequest(site, request, `unknown field ${name}`)
  }
}

/** While the site has only the base contract, records each request or field outside it. An unknown path gets a 404. */
export function createBaseRequestRouter(site: Site): Router {
  const router = Router()
  router.use((_request, _response, next) => (site.state.isBaseContract ? next() : next('router')))

  for (const [method, path, ...fieldNames] of BASE_ROUTES) {
    router[method](path, (request, response, next) => {
      // A multipart body is parsed only by its own route.
      response.on('finish', () => recordUnknownFields(site, request, fieldNames))
      next('router')
    })
  }

  router.use((request) => {
    recordUnknownRequest(site, request, 'unknown path')
    throw new SiteError(404, 'not_found', `The base contract has no route ${request.method} ${request.path}`)
  })
  return router
}
