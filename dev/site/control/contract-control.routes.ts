import { Router } from 'express'
import * as z from 'zod'

import { CAPABILITIES } from '@/lib/network/site-profile'

import { closeSockets } from '../services/socket-events'
import type { Site } from '../site'

/** Control calls that change what the site supports. Closing the sockets makes the app read `/me` again. */
export function createContractControlRouter(site: Site): Router {
  const router = Router()

  router.post('/capabilities', (request, response) => {
    site.state.capabilities = z.array(z.enum(CAPABILITIES)).parse(request.body.capabilities)
    closeSockets(site)
    response.json({})
  })

  router.post('/upload-limits', (request, response) => {
    site.state.maxUploadBytes = z.int().positive().parse(request.body.maxUploadBytes)
    closeSockets(site)
    response.json({})
  })

  router.post('/base-contract', (_request, response) => {
    site.state.isBaseContract = true
    site.state.capabilities = []
    closeSockets(site)
    response.json({})
  })

  router.post('/unknown-requests', (_request, response) => {
    response.json(site.state.unknownRequests)
  })

  return router
}
