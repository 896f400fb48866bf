import type { RequestHandler } from 'express'

import { SITE_API_VERSION } from '@/features/accounts/schemas/account.schema'
import { API_HEADER } from '@/lib/network/site-response'

import type { Site } from '../site'
import { limitToContract } from './base-records'

/** Gives a response the headers and the fields that the site's contract has. */
export function createPluginResponseMiddleware(site: Site): RequestHandler {
  return (_request, response, next) => {
    if (site.state.isBaseContract) {
      const sendJson = response.json.bind(response)
      response.json = (body) => sendJson(limitToContract(site, body))
    } else {
      response.set({ [API_HEADER]: String(SITE_API_VERSION), 'Cache-Control': 'private, no-store' })
    }
    next()
  }
}
