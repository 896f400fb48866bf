import { json, Router } from 'express'

import { createContractControlRouter } from '../control/contract-control.routes'
import { createDataControlRouter } from '../control/data-control.routes'
import { createFailureControlRouter } from '../control/failure-control.routes'
import { createBaseRequestRouter } from '../http/base-requests'
import { createFaultMiddleware } from '../http/faults'
import { createMethodOverrideMiddleware } from '../http/method-override'
import { createPluginResponseMiddleware } from '../http/plugin-response'
import { sendErrorResponse, SiteError } from '../http/site-error'
import { getSiteTimeMs } from '../services/clock'
import type { Site } from '../site'
import { createAccountRouter } from './account.routes'
import { createActivityRouter } from './activity.routes'
import { createAutomationsRouter } from './automations.routes'
import { createBusinessProfileRouter } from './business-profile.routes'
import { createChatActionsRouter } from './chat-actions.routes'
import { createChatsRouter } from './chats.routes'
import { createContactsRouter } from './contacts.routes'
import { createInsightsRouter } from './insights.routes'
import { createMediaRouter } from './media.routes'
import { createMessagesRouter } from './messages.routes'
import { createPushRouter } from './push.routes'
import { createSavedRepliesRouter } from './saved-replies.routes'
import { createSearchRouter } from './search.routes'
import { createTeamRouter } from './team.routes'
import { createTemplatesRouter } from './templates.routes'

export function createSiteRouter(site: Site): Router {
  const router = Router()

  router.use(json({ limit: '1mb' }), (request, response, next) => {
    request.body ??= {}
    response.set('Date', new Date(getSiteTimeMs(site)).toUTCString())
    next()
  })
  router.use('/dev', createDataControlRouter(site), createFailureControlRouter(site), createContractControlRouter(site))
  router.use(
    createPluginResponseMiddleware(site),
    createMethodOverrideMiddleware(site),
    createFaultMiddleware(site),
    createBaseRequestRouter(site),
    createAccountRouter(site),
    createTeamRouter(site),
    createChatsRouter(site),
    createChatActionsRouter(site),
    createMessagesRouter(site),
    createContactsRouter(site),
    createSearchRouter(site),
    createMediaRouter(site),
    createTemplatesRouter(site),
    createSavedRepliesRouter(site),
    createPushRouter(site),
    createAutomationsRouter(site),
    createBusinessProfileRouter(site),
    createActivityRouter(site),
    createInsightsRouter(site)
  )
  router.use((request) => {
    throw new SiteError(404, 'not_found', `No route matches ${request.method} ${request.path}`)
  })
  router.use(sendErrorResponse)

  return router
}
