import { Router } from 'express'
import * as z from 'zod'

import { availabilitySchema } from '@/features/accounts/schemas/team.schema'

import { authorizeUser } from '../http/authorization'
import { assertCapability } from '../http/capabilities'
import { setAvailability } from '../services/availability'
import { computeWorkload } from '../services/workload'
import type { Site } from '../site'

export const workloadQuerySchema = z.object({ timeZone: z.string().default('UTC') })

export function createTeamRouter(site: Site): Router {
  const router = Router()

  router.patch('/me', (request, response) => {
    assertCapability(site, request, 'availability')
    response.json(setAvailability(site, authorizeUser(site, request), availabilitySchema.parse(request.body)))
  })

  router.get('/team/workload', (request, response) => {
    assertCapability(site, request, 'workload')
    authorizeUser(site, request, 'assignChats')
    response.json(computeWorkload(site, workloadQuerySchema.parse(request.query).timeZone))
  })

  return router
}
