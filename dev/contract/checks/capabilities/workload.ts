import { assertRule, requirePermission } from '../../assertions'
import type { CheckGroup } from '../../check'

export const WORKLOAD_CHECKS: CheckGroup = {
  checks: [
    {
      title: 'GET /team/workload counts only open chats as waiting',
      async run({ client, user }) {
        requirePermission(user, 'assignChats')
        const { items } = await client.fetchBody('GET /team/workload')
        for (const [index, { openCount, waitingCount }] of items.entries()) {
          assertRule(waitingCount <= openCount, {
            field: `items[${index}].waitingCount`,
            received: waitingCount,
            fix: `Count only the ${openCount} open chats.`
          })
        }
      }
    },
    {
      title: "GET /chats?assigneeId lists only that user's chats",
      async run({ client, user }) {
        requirePermission(user, 'assignChats')
        const { items } = await client.fetchBody('GET /chats', { query: { filter: 'open', assigneeId: user.userId } })
        for (const [index, { assigneeId }] of items.entries()) {
          assertRule(assigneeId === user.userId, {
            field: `items[${index}].assigneeId`,
            received: assigneeId,
            fix: 'Filter the chats by the assigneeId parameter.'
          })
        }
      }
    }
  ]
}
