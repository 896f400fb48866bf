import { Router } from 'express'
import * as z from 'zod'

import { checkFollowUps } from '../services/follow-ups'
import { revokeDevice } from '../services/pairing'
import { expireSyncCursors } from '../services/revisions'
import { closeSockets, NAMESPACES } from '../services/socket-events'
import { getTeamMember } from '../services/team'
import type { Site } from '../site'
import { faultSchema } from './control.schema'

const eventBodySchema = z.object({
  event: z.string(),
  payload: z.unknown().optional(),
  namespace: z.enum(NAMESPACES).default('/')
})

/** Control calls that make the site or its connections fail. */
export function createFailureControlRouter(site: Site): Router {
  const router = Router()

  router.post('/revocations', (request, response) => {
    const member = getTeamMember(site, request.body.userId)
    for (const device of site.devicesByToken.values()) {
      if (device.userId === member.id) revokeDevice(site, device)
    }
    response.json({})
  })

  router.post('/faults', (request, response) => {
    site.state.faults.push(faultSchema.parse(request.body))
    response.json({})
  })

  router.post('/fault-removals', (_request, response) => {
    site.state.faults = []
    response.json({})
  })

  router.post('/disconnections', (_request, response) => {
    closeSockets(site)
    response.json({})
  })

  router.post('/socket-blocks', (request, response) => {
    site.state.isSocketBlocked = z.boolean().parse(request.body.isBlocked)
    if (site.state.isSocketBlocked) closeSockets(site)
    response.json({})
  })

  router.post('/cursor-expirations', (_request, response) => {
    expireSyncCursors(site)
    response.json({})
  })

  router.post('/events', (request, response) => {
    const { event, payload, namespace } = eventBodySchema.parse(request.body)
    site.socketServer.of(namespace).emit(event, payload)
    response.json({})
  })

  router.post('/clock-offsets', (request, response) => {
    site.state.clockOffsetMs = z.number().parse(request.body.offsetMs)
    checkFollowUps(site)
    response.json({})
  })

  return router
}
