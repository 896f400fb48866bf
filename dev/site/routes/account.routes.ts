import { Router } from 'express'
import * as z from 'zod'

import { SITE_API_VERSION } from '@/features/accounts/schemas/account.schema'

import { authenticateDevice, authorizeUser } from '../http/authorization'
import { paginateItems } from '../http/pagination'
import { recordActivity } from '../services/activity'
import { redeemPairingCode, revokeDevice } from '../services/pairing'
import { getTeamMember } from '../services/team'
import type { Site } from '../site'

export const pairingBodySchema = z.object({ pairingCode: z.string() })

export function createAccountRouter(site: Site): Router {
  const router = Router()
  const siteName = site.fixture.name

  router.post('/pair', (request, response) => {
    const { token, userId } = redeemPairingCode(site, pairingBodySchema.parse(request.body).pairingCode)
    const user = getTeamMember(site, userId)
    recordActivity(site, user, 'device_paired')
    response.json({ deviceToken: token, role: user.role, userId, apiVersion: SITE_API_VERSION, siteName })
  })

  router.get('/me', (request, response) => {
    const { id, ...member } = authorizeUser(site, request)
    const { acceptedAudioTypes, capabilities, maxUploadBytes } = site.state
    response.json({
      userId: id,
      ...member,
      siteName,
      acceptedAudioTypes,
      location: site.state.businessProfile.location ?? null,
      capabilities,
      maxUploadBytes
    })
  })

  router.delete('/me/device', (request, response) => {
    recordActivity(site, authorizeUser(site, request), 'device_removed')
    revokeDevice(site, authenticateDevice(site, request))
    response.sendStatus(204)
  })

  router.get('/team', (request, response) => {
    authorizeUser(site, request)
    response.json(paginateItems(site.state.team, { getKey: ({ name }) => name, isDescending: false }, request.query))
  })

  return router
}
