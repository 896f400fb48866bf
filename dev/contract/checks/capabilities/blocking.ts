import { assertRule, requireSample } from '../../assertions'
import type { CheckGroup } from '../../check'

/** No check blocks a contact, because the platform would discard what they send meanwhile. */
export const BLOCKING_CHECKS: CheckGroup = {
  checks: [
    {
      title: "GET /chats has isBlocked on a chat's contact",
      async run({ client }) {
        const { data } = await client.sendRequest('GET /chats')
        const { isBlocked } = requireSample(data.items?.[0]?.contact, 'chat')
        assertRule(isBlocked !== undefined, {
          field: 'items[0].contact.isBlocked',
          received: isBlocked,
          fix: 'Send isBlocked on each contact, also if it is false.'
        })
      }
    },
    {
      title: 'GET /chats?filter=needs_reply lists no blocked contact',
      async run({ client }) {
        const { items } = await client.fetchBody('GET /chats', { query: { filter: 'needs_reply' } })
        for (const [index, { contact }] of items.entries()) {
          assertRule(!contact.isBlocked, {
            field: `items[${index}].contact.isBlocked`,
            received: contact.isBlocked,
            fix: "Leave a blocked contact's chat out of this filter and its count."
          })
        }
      }
    }
  ]
}
