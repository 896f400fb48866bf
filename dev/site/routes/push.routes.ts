import { Router } from 'express'

import { pushRegistrationSchema } from '@/adapters/push.schema'

import { authenticateDevice } from '../http/authorization'
import { sendPush } from '../services/pushes'
import { getChangePage } from '../services/revisions'
import type { Site } from '../site'

const TEST_PUSH = { chatId: null, title: 'Test notification', body: 'Notifications are working.' }

export function createPushRouter(site: Site): Router {
  const router = Router()

  router.put('/me/push', (request, response) => {
    const device = authenticateDevice(site, request)
    device.pushRegistration = pushRegistrationSchema.parse(request.body)
    response.sendStatus(204)
  })

  router.delete('/me/push', (request, response) => {
    const device = authenticateDevice(site, request)
    device.pushRegistration = null
    response.sendStatus(204)
  })

  router.get('/me/pushes', (request, response) => {
    const page = getChangePage(site, authenticateDevice(site, request).pushes, request.query)
    response.json({ ...page, items: page.items.map(({ payload }) => payload) })
  })

  router.post('/me/pushes/test', (request, response) => {
    response.status(201).json(sendPush(site, authenticateDevice(site, request), TEST_PUSH))
  })

  return router
}
