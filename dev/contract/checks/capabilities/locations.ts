import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'

import { getRemainingWindowMs } from '@/features/chats/utils/reply-window'

import { assertRule, CheckError, requirePermission } from '../../assertions'
import type { CheckGroup } from '../../check'

const SAMPLE_LOCATION = {
  latitude: 51.4779,
  longitude: -0.0015,
  name: 'Shopbell site check',
  address: 'Please ignore this message.'
}

export const LOCATIONS_CHECKS: CheckGroup = {
  checks: [
    {
      title: 'GET /me has the location of the business profile',
      async run({ client, user }) {
        requirePermission(user, 'editBusinessProfile')
        const { location } = await client.fetchBody('GET /business-profile')
        assertRule(isDeepStrictEqual(user.location, location), {
          field: 'location',
          received: user.location,
          fix: "Return the business profile's location to every role."
        })
      }
    }
  ],
  chatChecks: [
    {
      title: 'POST /chats/:id/messages sends a location',
      async run({ client, chatId }) {
        const { lastInboundAt } = await client.fetchBody('GET /chats/:id', { id: chatId })
        if (getRemainingWindowMs(lastInboundAt, Date.now()) === 0) {
          throw new CheckError('skip', `The reply window of chat ${chatId} has expired.`)
        }
        const body = { clientMessageId: randomUUID(), type: 'location', location: SAMPLE_LOCATION }
        const { location } = await client.fetchBody('POST /chats/:id/messages', { id: chatId, body })
        assertRule(isDeepStrictEqual(location, SAMPLE_LOCATION), {
          field: 'location',
          received: location,
          fix: "Store and return the request's location."
        })
      }
    }
  ]
}
