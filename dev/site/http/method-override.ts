import type { RequestHandler } from 'express'

import { METHOD_OVERRIDE_HEADER } from '@/lib/network/http'

import type { Site } from '../site'
import { assertCapability } from './capabilities'

/** Replaces `request.method`. The method that the host saw stays in `response.locals.wireMethod`. */
export function createMethodOverrideMiddleware(site: Site): RequestHandler {
  return (request, response, next) => {
    response.locals.wireMethod = request.method
    const method = request.get(METHOD_OVERRIDE_HEADER)
    if (method !== undefined && request.method === 'POST') {
      assertCapability(site, request, 'method_override')
      request.method = method
    }
    next()
  }
}
