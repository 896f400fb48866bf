import type { AutomationInput } from '@/features/automations/schemas/automation.schema'

import { assertRule, requirePermission } from '../../assertions'
import type { CheckGroup } from '../../check'

/** It is switched off, so it assigns no customer's chat while it exists. */
const TEMPORARY_RULE: AutomationInput = {
  name: 'Shopbell site check',
  trigger: 'first_reply',
  triggerValue: null,
  action: 'assign_to_author',
  actionValue: null,
  enabled: false
}

export const ASSIGN_ON_REPLY_CHECKS: CheckGroup = {
  chatChecks: [
    {
      title: 'POST /automations stores a first_reply rule',
      async run({ client, user }) {
        requirePermission(user, 'editAutomations')
        const rule = await client.fetchBody('POST /automations', { body: TEMPORARY_RULE })
        await client.sendRequest('DELETE /automations/:id', { id: rule.id })
        for (const field of ['trigger', 'action'] as const) {
          assertRule(rule[field] === TEMPORARY_RULE[field], {
            field,
            received: rule[field],
            fix: `Store and return ${TEMPORARY_RULE[field]}.`
          })
        }
      }
    }
  ]
}
