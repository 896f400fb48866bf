import { teamUpdatedEventSchema } from '@/features/sync/schemas/event.schema'

import { assertRule } from '../../assertions'
import type { CheckGroup } from '../../check'
import { parseStrictly } from '../../contract-client'
import { captureEvent } from '../../site-socket'

export const AVAILABILITY_CHECKS: CheckGroup = {
  checks: [
    {
      title: 'GET /me and GET /team have isAway',
      async run({ client }) {
        const user = (await client.sendRequest('GET /me')).data
        const member = (await client.sendRequest('GET /team')).data.items?.[0]
        const values = { 'GET /me isAway': user.isAway, 'GET /team items[0].isAway': member?.isAway }
        for (const [field, received] of Object.entries(values)) {
          assertRule(received !== undefined, { field, received, fix: 'Send isAway and awayUntil for each user.' })
        }
      }
    }
  ],
  chatChecks: [
    {
      title: 'PATCH /me emits team.updated',
      async run({ client, user: { userId, isAway, awayUntil } }) {
        const sendRequest = (): Promise<unknown> =>
          client.fetchBody('PATCH /me', { body: { isAway: !isAway, awayUntil: null } })
        try {
          const payload = await captureEvent({
            ...client,
            namespace: '/',
            event: 'team.updated',
            marker: userId,
            sendRequest
          })
          const { member } = parseStrictly(teamUpdatedEventSchema, payload, 'team.updated')
          assertRule(member.isAway !== isAway, {
            field: 'team.updated member.isAway',
            received: member.isAway,
            fix: 'Store the new value before emitting the event.'
          })
        } finally {
          await client.sendRequest('PATCH /me', { body: { isAway, awayUntil } })
        }
      }
    }
  ]
}
