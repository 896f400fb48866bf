import { Router } from 'express'

import { authorizeUser } from '../http/authorization'
import { getPage, pageQuerySchema } from '../http/pagination'
import { ACTIVITY_ORDER } from '../services/activity'
import type { Site } from '../site'

export function createActivityRouter(site: Site): Router {
  return Router().get('/activity', (request, response) => {
    authorizeUser(site, request, 'viewActivityLog')
    const { actorId } = request.query
    const events = site.state.activityEvents.filter((event) => actorId === undefined || event.actorId === actorId)
    response.json(getPage(events, ACTIVITY_ORDER, pageQuerySchema.parse(request.query)))
  })
}
