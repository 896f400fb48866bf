import { Router } from 'express'

import {
  type BusinessProfile,
  businessProfileInputSchema
} from '@/features/business-profile/schemas/business-profile.schema'

import { authorizeUser } from '../http/authorization'
import { assertCapability } from '../http/capabilities'
import { recordActivity } from '../services/activity'
import type { Site } from '../site'

function getBusinessProfile({ state }: Site): BusinessProfile {
  const photo = state.mediaFiles.get(state.businessProfile.photoMediaId ?? '')?.media ?? null
  return { location: null, ...state.businessProfile, photoMediaId: photo?.id ?? null, photo }
}

export function createBusinessProfileRouter(site: Site): Router {
  const router = Router()

  router.get('/business-profile', (request, response) => {
    authorizeUser(site, request, 'editBusinessProfile')
    response.json(getBusinessProfile(site))
  })

  router.put('/business-profile', (request, response) => {
    const user = authorizeUser(site, request, 'editBusinessProfile')
    if ('location' in request.body) assertCapability(site, request, 'locations')
    site.state.businessProfile = { ...site.state.businessProfile, ...businessProfileInputSchema.parse(request.body) }
    recordActivity(site, user, 'profile_updated')
    response.json(getBusinessProfile(site))
  })

  return router
}
