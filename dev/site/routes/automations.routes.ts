import { Router } from 'express'

import type { ActivityAction } from '@/features/activity-log/schemas/activity-event.schema'
import { type Automation, automationSchema } from '@/features/automations/schemas/automation.schema'

import { authorizeUser } from '../http/authorization'
import { getRecord } from '../http/site-error'
import { createTarget, recordActivity } from '../services/activity'
import { getNewRecordId } from '../services/client-requests'
import type { Site } from '../site'

function getUpdateAction(previous: Automation, updated: Automation): ActivityAction {
  if (previous.enabled === updated.enabled) return 'automation_updated'
  return updated.enabled ? 'automation_enabled' : 'automation_disabled'
}

/** The stand-in stores every rule, but runs only the one in `assignToReplyAuthor`. */
export function createAutomationsRouter(site: Site): Router {
  const router = Router()

  router.get('/automations', (request, response) => {
    authorizeUser(site, request, 'viewAutomations')
    response.json({ items: Array.from(site.state.automations.values()), nextCursor: null })
  })

  router.post('/automations', (request, response) => {
    const user = authorizeUser(site, request, 'editAutomations')
    const id = getNewRecordId(user.id, request.body)
    if (site.state.automations.has(id)) return response.json(site.state.automations.get(id))

    const automation = automationSchema.parse({ ...request.body, id })
    site.state.automations.set(automation.id, automation)
    recordActivity(site, user, 'automation_created', createTarget(automation.id, automation.name))
    return response.status(201).json(automation)
  })

  router.patch('/automations/:id', (request, response) => {
    const user = authorizeUser(site, request, 'editAutomations')
    const previous = getRecord(site.state.automations, request.params.id)
    const updated = automationSchema.parse({ ...previous, ...request.body, id: previous.id })
    site.state.automations.set(updated.id, updated)
    recordActivity(site, user, getUpdateAction(previous, updated), createTarget(updated.id, updated.name))
    response.json(updated)
  })

  router.delete('/automations/:id', (request, response) => {
    const user = authorizeUser(site, request, 'editAutomations')
    const { id, name } = getRecord(site.state.automations, request.params.id)
    site.state.automations.delete(id)
    recordActivity(site, user, 'automation_deleted', createTarget(id, name))
    response.sendStatus(204)
  })

  return router
}
