import { Router } from 'express'

import type { ActivityEvent } from '@/features/activity-log/schemas/activity-event.schema'

import { authorizeUser } from '../http/authorization'
import { paginateItems, type SortOrder } from '../http/pagination'
import type { Site } from '../site'

const ACTIVITY_ORDER: SortOrder<ActivityEvent> = { getKey: (event) => event.at, isDescending: true }

export function createActivityRouter(site: Site): Router {
  return Router().get('/activity', (request, response) => {
    authorizeUser(site, request, 'viewActivityLog')
    const { actorId } = request.query
    const events = site.state.activityEvents.filter((event) => actorId === undefined || event.actorId === actorId)
    response.json(paginateItems(events, ACTIVITY_ORDER, request.query))
  })
}
